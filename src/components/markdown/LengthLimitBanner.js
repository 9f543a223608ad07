import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useCopyText } from '../../hooks/useCopyText';
import { useTranslation } from '../../hooks/useTranslation';
import { Banner } from '../Banner';
import { DiscardGuard } from '../DiscardGuard';

export function LengthLimitBanner({ text, maxLength, isDraftAtRisk }) {
  const { t, locale } = useTranslation();
  const copyText = useCopyText();
  const message = t('markdown.tooLong', {
    limit: maxLength.toLocaleString(locale),
    excess: (text.length - maxLength).toLocaleString(locale),
  });
  return (
    <>
      <Banner
        message={message}
        actionLabel={t('common.copy')}
        onAction={() => copyText(text)}
        style={styles.banner}
      />
      <DiscardGuard isDirty={isDraftAtRisk} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACE.lg, marginBottom: SPACE.sm },
});
