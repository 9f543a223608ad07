import { useState } from 'react';
import { View } from 'react-native';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useTranslation } from '../../../hooks/useTranslation';
import { toggleItem } from '../../../utils/toggleItem';
import { PeoplePicker } from '../PeoplePicker';
import { PersonRow, RemovePersonButton } from '../PersonRow';

/** The people to invite to a new meeting. */
export function PeopleField({ people, onChange }) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <View>
      <SectionHeader title={t('meetings.sections.attendees')} />
      <RowGroup>
        {people.map((person) => (
          <PersonRow
            key={person.email}
            person={person}
            endControl={
              <RemovePersonButton
                person={person}
                onPress={() => onChange(toggleItem(people, person))}
              />
            }
          />
        ))}
        <ListRow
          icon="account-plus-outline"
          color="primary"
          title={t('meetings.attendees.add')}
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      {isPicking ? (
        <PeoplePicker
          people={people}
          onAdd={(newPeople) => onChange([...people, ...newPeople])}
          onClose={() => setIsPicking(false)}
        />
      ) : null}
    </View>
  );
}
