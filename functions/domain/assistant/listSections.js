import { listActionItems, listAgreements } from '../meetings/entries.js';
import { listParticipants } from '../meetings/participants.js';
import { listPassages } from '../search/searchableKinds.js';

const toPassage = (text) => ({ text });

export function describeActionItem(item, participants) {
  const assignee = participants.find(({ id }) => id === item.assigneeId);
  return assignee?.name ? `${item.text} (${assignee.name})` : item.text;
}

/** Signatures cover the minutes, agreements and action items, so those never share a chunk with the agenda. */
function listMeetingSections(meeting) {
  const participants = listParticipants(meeting);
  const names = participants.map(({ name }) => name).filter(Boolean);
  const actionItems = listActionItems(meeting).map((item) =>
    describeActionItem(item, participants),
  );
  return {
    agenda: [meeting.agendaMd, meeting.location, names.join(', ')].map(toPassage),
    minutes: [toPassage(meeting.minutesMd)],
    agreements: listAgreements(meeting).map(({ text }) => toPassage(text)),
    actionItems: actionItems.map(toPassage),
  };
}

/** Returns the passages of a document, by section. Only a meeting has more than one section. */
export function listSections(collection, document, children) {
  if (collection === 'meetings') return listMeetingSections(document);
  return { body: listPassages(collection, document, children) };
}
