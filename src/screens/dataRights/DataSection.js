import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useTranslation } from '../../hooks/useTranslation';
import { ExportRow } from './ExportRow';

export function DataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('dataRights.title')} />
      <RowGroup>
        <ListRow
          icon="shield-check-outline"
          title={t('privacy.title')}
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
        <ExportRow />
        <ListRow
          icon="trash-can-outline"
          color="error"
          title={t('deleteAccount.title')}
          hasChevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </>
  );
}
