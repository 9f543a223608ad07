import { useNavigation } from '@react-navigation/native';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';

export function MoreRow({ icon, tone, routeName, ...props }) {
  const navigation = useNavigation();
  return (
    <ListRow
      {...props}
      leading={<IconTile icon={icon} tone={tone} />}
      hasChevron
      onPress={() => navigation.navigate(routeName)}
    />
  );
}
