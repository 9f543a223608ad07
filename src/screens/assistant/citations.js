import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { formatTimestamp } from '../../../functions/domain/voice/transcript';
import { ITEM_KINDS } from '../../constants/itemKinds';

/** Returns the title of a citation, with the timestamp of a recording. */
export const getCitationTitle = ({ title, startS }) =>
  startS === null ? title : `${title} · ${formatTimestamp(startS)}`;

/** Returns the function that opens the item of a citation: a recording at its time, an event on its date. */
export function useOpenCitation() {
  const navigation = useNavigation();
  return ({ collection, id, startS, occurrenceDate }) => {
    const [routeName, params, options] = ITEM_KINDS[collection].getRoute({ id });
    Keyboard.dismiss();
    navigation.navigate(
      routeName,
      {
        ...params,
        startS: startS ?? undefined,
        occurrenceDate: occurrenceDate ?? undefined,
      },
      options,
    );
  };
}
