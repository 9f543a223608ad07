import {
  MAX_AGREEMENT_LENGTH,
  MAX_ENTRY_COUNT,
  MAX_MINUTES_LENGTH,
} from '../../../functions/domain/meetings/collections';
import { listActionItems, listAgreements } from '../../../functions/domain/meetings/entries';
import { buildScheduleFields } from '../../../functions/domain/tasks/dueDates';
import { ACTION_ITEM_MATCH_KINDS } from '../../../functions/domain/tasks/parseActionText';
import { getLastPosition } from '../../../functions/domain/tasks/positions';
import { findAssignee } from '../../../functions/domain/voice/findAssignee';
import { applyUndoableEdits, buildUpdateEdit } from '../documents/edits';
import { selectList } from '../documents/selectors';
import { showToast } from '../toasts/toastsSlice';
import { parseSpokenAction } from './parseSpokenAction';

/** Speech is plain text, so it must not read as Markdown in the minutes. */
const toMinutesLine = ({ text }) =>
  `- ${text.replace(/\s+/g, ' ').replace(/[\\`*_[\]<>#~|]/g, '\\$&')}`;

export const selectMeetingRecordings = (state, meetingId) =>
  selectList(state, 'voiceNotes', 'byMeeting', meetingId);

function isAccepted(meeting, proposal) {
  const { id, kind, voiceNote } = proposal;
  if (kind !== 'key_point') return id in meeting.agreements || id in meeting.actionItems;
  // A line of the minutes has no ID, and may have the wording from before a correction.
  return [proposal, ...(voiceNote.formerProposals ?? [])].some(
    (version) => version.id === id && meeting.minutesMd.includes(toMinutesLine(version)),
  );
}

/** Returns the proposals of `recordings` that are not in `meeting` yet, each with its `voiceNote`. */
export function listOpenProposals(meeting, recordings) {
  return recordings
    .flatMap((voiceNote) =>
      (voiceNote.proposals ?? []).map((proposal) => ({ ...proposal, voiceNote })),
    )
    .filter((proposal) => !isAccepted(meeting, proposal));
}

/** Returns the `text`, `dueAt` and `assignee` of the action item that `proposal` would become. */
export function describeActionItem(proposal, { participants, timeZone }) {
  const { title, schedule } = parseSpokenAction(proposal.voiceNote, proposal.text, {
    timeZone,
    matchKinds: ACTION_ITEM_MATCH_KINDS,
  });
  return {
    text: title,
    dueAt: buildScheduleFields(schedule, timeZone).dueAt,
    assignee: findAssignee(proposal.text, participants),
  };
}

function appendEntries(existingEntries, proposals, buildEntry) {
  const firstPosition = getLastPosition(existingEntries);
  return Object.fromEntries(
    proposals.map((proposal, index) => [
      proposal.id,
      { ...buildEntry(proposal), position: firstPosition + index },
    ]),
  );
}

/** Adds `proposals` to `meeting` in one edit with Undo. Returns false, and adds none, if they do not fit. */
export const acceptProposals = (meeting, proposals, options) => (dispatch) => {
  const listOfKind = (kind) => proposals.filter((proposal) => proposal.kind === kind);
  const newLines = listOfKind('key_point').map(toMinutesLine).join('\n');
  const minutesMd = [meeting.minutesMd.trimEnd(), newLines].filter(Boolean).join('\n\n');
  const changes = {
    ...(newLines && { minutesMd }),
    agreements: appendEntries(listAgreements(meeting), listOfKind('agreement'), ({ text }) => ({
      text: text.slice(0, MAX_AGREEMENT_LENGTH),
    })),
    actionItems: appendEntries(listActionItems(meeting), listOfKind('action_item'), (proposal) => {
      const { assignee, ...fields } = describeActionItem(proposal, options);
      return { ...fields, assigneeId: assignee?.id ?? null, isDone: false };
    }),
  };
  const isFull = (field) =>
    Object.keys({ ...meeting[field], ...changes[field] }).length > MAX_ENTRY_COUNT;
  if (minutesMd.length > MAX_MINUTES_LENGTH || isFull('agreements') || isFull('actionItems')) {
    dispatch(showToast({ messageKey: 'voice.meeting.tooMany' }));
    return false;
  }
  const toast = { messageKey: 'voice.meeting.accepted', values: { count: proposals.length } };
  dispatch(applyUndoableEdits([buildUpdateEdit('meetings', meeting.id, changes)], toast));
  return true;
};
