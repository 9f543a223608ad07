import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../components/IconButton';
import { useTranslation } from '../../hooks/useTranslation';

export function SearchButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="magnify"
      label={t('search.title')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}
