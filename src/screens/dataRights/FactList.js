import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';

/** Shows each `{ name, icon, tone }` of `facts` with the `title` and `text` under `keyPrefix.name`. */
export function FactList({ keyPrefix, facts, values }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {facts.map(({ name, icon, tone }) => (
        <View key={name} accessible style={styles.fact}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.text}>
            <Text variant="titleSmall">{t(`${keyPrefix}.${name}.title`)}</Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {t(`${keyPrefix}.${name}.text`, values)}
            </Text>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  text: { flex: 1, gap: 2 },
});
