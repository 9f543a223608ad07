import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CODE_LENGTH } from '../../functions/domain/auth/schemas';
import { SECOND_MS } from '../../functions/domain/durations';
import { MIN_TOUCH_SIZE, SPACE } from '../constants/layout';
import { useRequest } from '../hooks/useRequest';
import { useTranslation } from '../hooks/useTranslation';
import { Banner } from './Banner';
import { Button } from './Button';
import { CodeField } from './CodeField';
import { Text } from './Text';

const RESEND_DELAY_SECONDS = 30;

/** Entry of a code that has just been emailed. With `isAutoSubmit`, the last digit submits it. */
export function CodeForm({ submitLabel, isAutoSubmit = true, onSubmit, onResend, children }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [secondsUntilResend, setSecondsUntilResend] = useState(RESEND_DELAY_SECONDS);
  const submission = useRequest(onSubmit);
  const resending = useRequest(async () => {
    await onResend();
    setCode('');
    setSecondsUntilResend(RESEND_DELAY_SECONDS);
  });
  const errorMessage = resending.errorMessage ?? submission.errorMessage;

  useEffect(() => {
    if (secondsUntilResend === 0) return undefined;
    const timer = setTimeout(() => setSecondsUntilResend(secondsUntilResend - 1), SECOND_MS);
    return () => clearTimeout(timer);
  }, [secondsUntilResend]);

  function handleChange(newCode) {
    setCode(newCode);
    if (isAutoSubmit && newCode.length === CODE_LENGTH && newCode !== code) submission.run(newCode);
  }

  const countdown = `0:${String(secondsUntilResend).padStart(2, '0')}`;
  return (
    <View style={styles.form}>
      <CodeField
        code={code}
        hasError={code.length === CODE_LENGTH ? submission.errorMessage !== null : null}
        onChange={handleChange}
      />
      {errorMessage ? <Banner message={errorMessage} /> : null}
      {children}
      <Button
        label={submitLabel}
        isPending={submission.isPending}
        disabled={code.length < CODE_LENGTH}
        onPress={() => submission.run(code)}
      />
      {secondsUntilResend > 0 ? (
        <View style={styles.countdown}>
          <Text color="onSurfaceVariant" isTabular>
            {t('auth.sendAgainIn', { time: countdown })}
          </Text>
        </View>
      ) : (
        <Button
          variant="text"
          isCompact
          label={t('auth.sendAgain')}
          isPending={resending.isPending}
          onPress={() => resending.run()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.md },
  countdown: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
