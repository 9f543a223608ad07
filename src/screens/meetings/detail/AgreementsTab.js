import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { agreementSchema } from '../../../../functions/domain/meetings/collections';
import { listAgreements } from '../../../../functions/domain/meetings/entries';
import { Badge } from '../../../components/Badge';
import { RowGroup } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { useTranslation } from '../../../hooks/useTranslation';
import { addEntry, updateEntry } from '../../../store/meetings/entryThunks';
import { AddEntryButton, EmptyTab, EntryMenu } from './TabParts';

export function AgreementsTab({ meeting, viewer }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const agreements = listAgreements(meeting);
  const [menuAgreement, setMenuAgreement] = useState(null);
  // An agreement with no ID is a new one.
  const [editedAgreement, setEditedAgreement] = useState(null);

  function handleSubmit(text) {
    if (editedAgreement.id)
      dispatch(updateEntry(meeting.id, 'agreements', editedAgreement, { text }));
    else dispatch(addEntry(meeting.id, 'agreements', { text }));
  }

  return (
    <>
      {agreements.length === 0 ? (
        <EmptyTab icon="handshake-outline" message={t('meetings.agreements.empty')} />
      ) : (
        <RowGroup>
          {agreements.map((agreement, index) => (
            <ListRow
              key={agreement.id}
              leading={<Badge tone="primary" label={String(index + 1)} />}
              title={agreement.text}
              titleVariant="bodyMedium"
              titleLineCount={0}
              trailing={viewer.canEdit ? <Icon name="dots-vertical" /> : null}
              onPress={viewer.canEdit ? () => setMenuAgreement(agreement) : undefined}
            />
          ))}
        </RowGroup>
      )}
      {viewer.canEdit ? (
        <AddEntryButton
          label={t('meetings.agreements.add')}
          entryCount={agreements.length}
          onPress={() => setEditedAgreement({ text: '' })}
        />
      ) : null}
      {menuAgreement ? (
        <EntryMenu
          meeting={meeting}
          field="agreements"
          entries={agreements}
          entry={menuAgreement}
          onEdit={() => setEditedAgreement(menuAgreement)}
          onClose={() => setMenuAgreement(null)}
        />
      ) : null}
      {editedAgreement ? (
        <TextPromptSheet
          label={t('meetings.agreements.label')}
          schema={agreementSchema.shape.text}
          initialText={editedAgreement.text}
          multiline
          onSubmit={handleSubmit}
          onClose={() => setEditedAgreement(null)}
        />
      ) : null}
    </>
  );
}
