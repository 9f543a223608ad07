/** The Markdown file of each kind of item. `labels` is an entry of `LABELS_BY_LOCALE`. */
import { toLocalDateTime } from '../../../domain/dates.js';
import { listActionItems, listAgreements } from '../../../domain/meetings/entries.js';
import { listParticipants } from '../../../domain/meetings/participants.js';
import { comparePositions } from '../../../domain/tasks/positions.js';
import { formatTranscript, listSegments } from '../../../domain/voice/transcript.js';

/** JSON is valid YAML, and its quoting keeps any text a value. */
function formatFile({ title, createdAt, updatedAt }, properties, blocks) {
  const lines = Object.entries({ title, ...properties, created: createdAt, updated: updatedAt })
    .filter(([, value]) => value?.length > 0)
    .map(([name, value]) => `${name}: ${JSON.stringify(value)}`);
  return `---\n${lines.join('\n')}\n---\n\n${blocks.filter(Boolean).join('\n\n')}\n`;
}

const formatSection = (heading, body) => body && `## ${heading}\n\n${body}`;

const formatList = (heading, items) =>
  formatSection(heading, items.map((item) => `- ${item.replaceAll('\n', '\n  ')}`).join('\n'));

const formatCheckbox = (isDone, text) => `[${isDone ? 'x' : ' '}] ${text}`;

function formatLocalTime(dateOrInstant, timeZone) {
  if (!dateOrInstant) return null;
  const { date, time } = toLocalDateTime(dateOrInstant, timeZone);
  return time ? `${date} ${time}` : date;
}

export const formatDocument = (document, body) => formatFile(document, {}, [body]);

export function formatTask(task, { checklistItems, comments, labels, timeZone }) {
  const { status, priority, tags, dueAt, description } = task;
  const checklistLines = checklistItems
    .toSorted(comparePositions)
    .map(({ done, text }) => formatCheckbox(done, text));
  const commentLines = comments
    .toSorted((first, second) => first.createdAt.localeCompare(second.createdAt))
    .map(({ createdAt, body }) => `${formatLocalTime(createdAt, timeZone)}: ${body}`);
  return formatFile(task, { status, priority, tags, due: formatLocalTime(dueAt, timeZone) }, [
    description,
    formatList(labels.checklist, checklistLines),
    formatList(labels.comments, commentLines),
  ]);
}

export function formatMeeting(meeting, { member, labels }) {
  const { status, location, timeZone, minutesHash } = meeting;
  // A draft has no `organizer` yet, and only its organizer can read it.
  const organizer = meeting.organizer ?? { name: member.displayName, email: member.email };
  const participants = listParticipants(meeting, organizer);
  const getName = (person) => person.name ?? person.email ?? labels.deletedUser;

  function formatActionItem({ isDone, text, assigneeId, dueAt }) {
    const assignee = participants.find(({ id }) => id === assigneeId);
    const parts = [text, assignee && getName(assignee), formatLocalTime(dueAt, timeZone)];
    return formatCheckbox(isDone, parts.filter(Boolean).join(' · '));
  }
  const signatureLines = participants
    .filter(({ signStatus }) => signStatus === 'signed')
    .map((signer) => `${getName(signer)} · ${formatLocalTime(signer.signedAt, timeZone)}`);

  const properties = {
    status,
    start: formatLocalTime(meeting.startAt, timeZone),
    end: formatLocalTime(meeting.endAt, timeZone),
    timeZone,
    location,
    participants: participants.map(getName),
    minutesHash,
  };
  return formatFile(meeting, properties, [
    formatSection(labels.agenda, meeting.agendaMd),
    formatSection(labels.minutes, meeting.minutesMd),
    formatList(
      labels.agreements,
      listAgreements(meeting).map(({ text }) => text),
    ),
    formatList(labels.actionItems, listActionItems(meeting).map(formatActionItem)),
    formatList(labels.signatures, signatureLines),
  ]);
}

export function formatVoiceNote(voiceNote, { audioFileName, labels }) {
  return formatFile(voiceNote, {}, [
    audioFileName && `![[${audioFileName}]]`,
    formatSection(labels.summary, voiceNote.summary),
    formatSection(labels.transcript, formatTranscript(listSegments(voiceNote))),
  ]);
}
