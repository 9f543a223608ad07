import { View } from 'react-native';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useTranslation } from '../../hooks/useTranslation';

const PROVIDERS_BY_KIND = {
  ics: ['google', 'outlook', 'icloud'],
  caldav: ['icloud', 'nextcloud', 'fastmail'],
};

/** Says where the common providers keep what a source of `kind` needs. */
export function ProviderHelp({ kind }) {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeader title={t('sources.helpTitle')} />
      <Card isPadded>
        {PROVIDERS_BY_KIND[kind].map((provider) => (
          <View key={provider}>
            <Text variant="labelLarge">{t(`sources.providers.${provider}`)}</Text>
            <Text variant="bodySmall" color="onSurfaceVariant" selectable>
              {t(`sources.${kind}.help.${provider}`)}
            </Text>
          </View>
        ))}
      </Card>
    </View>
  );
}
