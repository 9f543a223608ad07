/** Edits of the maps in a meeting. `field` is `agreements` or `actionItems`. */
import { buildInvitees } from '../../../functions/domain/meetings/buildDraft';
import { listActionItems, listAgreements } from '../../../functions/domain/meetings/entries';
import { getLastPosition, planInsertion } from '../../../functions/domain/tasks/positions';
import { applyUndoableEdits, buildUpdateEdit, updateDocument } from '../documents/edits';
import { selectDocument } from '../documents/selectors';

const ENTRY_KINDS = {
  agreements: { listEntries: listAgreements, defaults: {} },
  actionItems: {
    listEntries: listActionItems,
    defaults: { assigneeId: null, dueAt: null, isDone: false },
  },
};

const selectMeeting = (state, meetingId) => selectDocument(state, 'meetings', meetingId);

const selectEntries = (state, meetingId, field) =>
  ENTRY_KINDS[field].listEntries(selectMeeting(state, meetingId) ?? {});

const toMapChange = ({ id, ...entry }) => [id, entry];

const writeEntries = (meetingId, field, entries) =>
  updateDocument('meetings', meetingId, { [field]: Object.fromEntries(entries.map(toMapChange)) });

/** Appends an entry. `fields` has `text`, and for an action item any `assigneeId` and `dueAt`. */
export const addEntry =
  (meetingId, field, fields) =>
  (dispatch, getState, { createId }) => {
    const position = getLastPosition(selectEntries(getState(), meetingId, field));
    const entry = { ...ENTRY_KINDS[field].defaults, ...fields, position, id: createId() };
    dispatch(writeEntries(meetingId, field, [entry]));
  };

/** An entry that was deleted meanwhile is written again, so the edit is not lost. */
export const updateEntry = (meetingId, field, entry, changes) => (dispatch, getState) => {
  const storedEntry = selectEntries(getState(), meetingId, field).find(({ id }) => id === entry.id);
  dispatch(writeEntries(meetingId, field, [{ ...entry, ...storedEntry, ...changes }]));
};

export const moveEntry = (meetingId, field, entry, index) => (dispatch, getState) => {
  const siblings = selectEntries(getState(), meetingId, field).filter(({ id }) => id !== entry.id);
  const { position, renumberedSiblings } = planInsertion(siblings, index);
  const movedSiblings = renumberedSiblings.map((sibling, siblingIndex) => ({
    ...siblings[siblingIndex],
    ...sibling,
  }));
  dispatch(writeEntries(meetingId, field, [{ ...entry, position }, ...movedSiblings]));
};

export const deleteEntry = (meetingId, field, entry) =>
  applyUndoableEdits([buildUpdateEdit('meetings', meetingId, { [field]: { [entry.id]: null } })], {
    messageKey: `meetings.${field}.deleted`,
  });

export const addInvitees = (meetingId, people) =>
  updateDocument('meetings', meetingId, { invitees: buildInvitees(people) });

/** Removes a person who has not been invited yet, and unassigns their action items. */
export const removeInvitee = (meetingId, inviteeId) => (dispatch, getState) => {
  const unassignedItems = selectEntries(getState(), meetingId, 'actionItems')
    .filter(({ assigneeId }) => assigneeId === inviteeId)
    .map((item) => toMapChange({ ...item, assigneeId: null }));
  const edit = buildUpdateEdit('meetings', meetingId, {
    invitees: { [inviteeId]: null },
    actionItems: Object.fromEntries(unassignedItems),
  });
  dispatch(applyUndoableEdits([edit], { messageKey: 'meetings.attendees.removed' }));
};
