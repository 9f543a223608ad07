/** Each generator takes `{ context, member, vault, labels }` and one page of documents. */
import { posix } from 'node:path';
import { toLocalDateTime } from '../../../domain/dates.js';
import { renderCanvasSvg } from '../../../domain/notes/renderCanvasSvg.js';
import { getAudioKey } from '../../../domain/voice/audioKey.js';
import { formatDocument, formatMeeting, formatTask, formatVoiceNote } from './formatMarkdown.js';
import { queryCollection, toDocument } from './readCollection.js';
import { rewriteLinks } from './rewriteLinks.js';

const MAX_IN_FILTER_LENGTH = 30;

function* generateNoteFiles({ vault }, notes) {
  for (const note of notes) {
    const path = `${vault.getBasePath('notes', note)}.md`;
    yield { path, content: formatDocument(note, rewriteLinks(note.bodyMd, path, vault)) };
  }
}

function* generateCanvasFiles({ vault }, canvases) {
  for (const { id, strokes } of canvases)
    yield {
      path: `${vault.getBasePath('canvases', { id })}.svg`,
      content: renderCanvasSvg(strokes),
    };
}

function* generateScriptFiles({ vault }, scripts) {
  for (const script of scripts) {
    const content = formatDocument(script, script.bodyMd);
    yield { path: `${vault.getBasePath('scripts', script)}.md`, content };
  }
}

function* generateMeetingFiles({ vault, member, labels }, meetings) {
  for (const meeting of meetings) {
    const title = `${toLocalDateTime(meeting.startAt, meeting.timeZone).date} ${meeting.title}`;
    const path = `${vault.getBasePath('meetings', { ...meeting, title })}.md`;
    yield { path, content: formatMeeting(meeting, { member, labels }) };
  }
}

/** Resolves to the documents of `collection` that belong to `tasks`, outside Trash. */
async function readTaskChildren({ context, member }, collection, tasks) {
  const queries = [];
  for (let start = 0; start < tasks.length; start += MAX_IN_FILTER_LENGTH) {
    const taskIds = tasks.slice(start, start + MAX_IN_FILTER_LENGTH).map(({ id }) => id);
    queries.push(queryCollection(context, member, collection).where('taskId', 'in', taskIds).get());
  }
  return (await Promise.all(queries))
    .flatMap(({ docs }) => docs.map((snapshot) => toDocument(collection, snapshot)))
    .filter(({ trashedAt }) => !trashedAt);
}

async function* generateTaskFiles(exportState, tasks) {
  const { vault, member, labels } = exportState;
  const [checklistItems, comments] = await Promise.all(
    ['checklistItems', 'comments'].map((name) => readTaskChildren(exportState, name, tasks)),
  );
  for (const task of tasks) {
    const belongsToTask = ({ taskId }) => taskId === task.id;
    const content = formatTask(task, {
      checklistItems: checklistItems.filter(belongsToTask),
      comments: comments.filter(belongsToTask),
      labels,
      timeZone: member.timeZone,
    });
    yield { path: `${vault.getBasePath('tasks', task)}.md`, content };
  }
}

async function* generateVoiceNoteFiles({ context, member, vault, labels }, voiceNotes) {
  for (const voiceNote of voiceNotes) {
    const basePath = vault.getBasePath('voiceNotes', voiceNote);
    const audioKey = getAudioKey(member.id, voiceNote.id);
    const audioPath = basePath + posix.extname(audioKey);
    // A recording that has not left its phone has no object.
    const audio = await context.objectStorage.getObjectStream(audioKey);
    if (audio) yield { path: audioPath, content: audio, isCompressed: true };
    const audioFileName = audio && posix.basename(audioPath);
    yield {
      path: `${basePath}.md`,
      content: formatVoiceNote(voiceNote, { audioFileName, labels }),
    };
  }
}

export const VAULT_FILE_GENERATORS = {
  notes: generateNoteFiles,
  canvases: generateCanvasFiles,
  tasks: generateTaskFiles,
  meetings: generateMeetingFiles,
  scripts: generateScriptFiles,
  voiceNotes: generateVoiceNoteFiles,
};
