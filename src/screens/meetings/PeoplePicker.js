import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { emailSchema } from '../../../functions/domain/fields';
import { MAX_ATTENDEE_COUNT } from '../../../functions/domain/meetings/collections';
import { foldText } from '../../../functions/domain/search/foldText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/layout';
import { useDirectory } from '../../hooks/useDirectory';
import { useTranslation } from '../../hooks/useTranslation';
import { selectProfile } from '../../store/session/selectors';
import { PersonRow } from './PersonRow';

const MAX_MATCH_COUNT = 30;

const toPerson = ({ id, displayName, email }) => ({ memberId: id, name: displayName, email });

/** Reads a pasted list too, such as `Ana <ana@example.com>; bo@example.com`. */
function parseAddresses(text) {
  const addresses = text.split(/[\s,;:<>()"]+/).map((word) => emailSchema.safeParse(word).data);
  return [...new Set(addresses.filter(Boolean))];
}

function PickerContent({ people, onAdd, onClose }) {
  const { t } = useTranslation();
  const { members, status, retry } = useDirectory();
  const ownEmail = useSelector((state) => selectProfile(state)?.email);
  const { control, reset } = useForm({ defaultValues: { query: '' } });
  const query = useWatch({ control, name: 'query' }).trim();

  const isAddable = ({ email }) =>
    email !== ownEmail && !people.some((person) => person.email === email);
  const colleagues = members.map(toPerson);
  const typedPeople = parseAddresses(query).map(
    (email) =>
      colleagues.find((colleague) => colleague.email === email) ?? {
        email,
        name: null,
        memberId: null,
      },
  );
  const matchesQuery = ({ name, email }) =>
    foldText(`${name ?? ''} ${email}`).includes(foldText(query));
  const matches = (typedPeople.length > 0 ? typedPeople : colleagues.filter(matchesQuery)).filter(
    isAddable,
  );
  const freeCount = MAX_ATTENDEE_COUNT - people.length;
  const isOverLimit = freeCount < (typedPeople.length > 0 ? matches.length : 1);

  function addPeople(newPeople) {
    if (isOverLimit || newPeople.length === 0) return;
    onAdd(newPeople);
    if (typedPeople.length === 0 || newPeople.length === matches.length) reset();
  }

  function handleDone() {
    if (typedPeople.length > 0) addPeople(matches);
    onClose();
  }

  return (
    <>
      <View style={styles.padded}>
        <FormField
          control={control}
          name="query"
          icon="magnify"
          label={t('meetings.attendees.searchLabel')}
          hint={t('meetings.attendees.count', { count: people.length })}
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
          submitBehavior="submit"
          onSubmitEditing={() => addPeople(typedPeople.length > 0 ? matches : [])}
        />
        {isOverLimit ? (
          <Banner message={t('errors.too_many_attendees', { count: MAX_ATTENDEE_COUNT })} />
        ) : null}
        {status === 'offline' || status === 'failed' ? (
          <Banner
            tone="warning"
            message={t('meetings.attendees.noDirectory')}
            actionLabel={status === 'failed' ? t('common.retry') : null}
            onAction={retry}
          />
        ) : null}
        {status === 'loading' && matches.length === 0 ? <Skeleton rowCount={2} /> : null}
        {status === 'ready' && matches.length === 0 ? (
          <Text color="onSurfaceVariant">{t('meetings.attendees.noMatch')}</Text>
        ) : null}
      </View>
      {matches.slice(0, MAX_MATCH_COUNT).map((person) => (
        <PersonRow
          key={person.email}
          person={person}
          trailing={<Icon name="plus" color="primary" />}
          disabled={isOverLimit}
          onPress={() => addPeople([person])}
        />
      ))}
      <View style={styles.padded}>
        <Button label={t('common.done')} onPress={handleDone} />
      </View>
    </>
  );
}

/** Finds colleagues in the directory, or takes any address. `people` are those already added. */
export function PeoplePicker(props) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('meetings.attendees.add')} hasRows onClose={props.onClose}>
      <PickerContent {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  padded: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
