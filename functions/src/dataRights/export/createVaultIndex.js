import { COLLECTION_REGISTRY } from '../../../domain/collectionRegistry.js';
import { DEFAULT_NOTEBOOK_ID } from '../../../domain/notes/collections.js';
import { getTitleKey } from '../../../domain/notes/titles.js';
import { INBOX_PROJECT_ID } from '../../../domain/tasks/collections.js';
import { toFileName } from '../../../domain/toFileName.js';
import { readCollection } from './readCollection.js';

const toBaseName = (title) => toFileName(title, 'md').slice(0, -'.md'.length);

/** Returns a function that gives each title a base name that no file system confuses with another. */
function createNameAllocator() {
  const nextNumberByKey = new Map();
  const toKey = (name) => name.normalize('NFKD').toUpperCase().toLowerCase();
  return function allocateName(title) {
    const baseName = toBaseName(title);
    let name = baseName;
    let number = nextNumberByKey.get(toKey(baseName)) ?? 2;
    for (; nextNumberByKey.has(toKey(name)); number += 1) name = `${baseName} (${number})`;
    nextNumberByKey.set(toKey(name), 2).set(toKey(baseName), number);
    return name;
  };
}

async function readAll(context, member, collection, selectedFields) {
  const documents = [];
  for await (const page of readCollection(context, member, collection, selectedFields))
    documents.push(...page);
  return documents;
}

/**
 * Names the files of the vault. Obsidian resolves a link by file name alone, so names are distinct
 * across directories, and notes are named first. This index holds titles, and no content.
 */
export async function createVaultIndex(context, member, labels) {
  const allocateName = createNameAllocator();
  const allocateDirectoryName = createNameAllocator();
  const directories = new Map([
    [`notebooks/${DEFAULT_NOTEBOOK_ID}`, { name: allocateDirectoryName(labels.defaultNotebook) }],
    [`projects/${INBOX_PROJECT_ID}`, { name: allocateDirectoryName(labels.inbox) }],
  ]);
  for (const collection of ['notebooks', 'projects']) {
    for (const { id, name, trashedAt } of await readAll(context, member, collection))
      directories.set(`${collection}/${id}`, { name: allocateDirectoryName(name), trashedAt });
  }

  function getParentDirectory(collection, document) {
    const { parent } = COLLECTION_REGISTRY[collection];
    return parent && directories.get(`${parent.collection}/${document[parent.field]}`);
  }
  const isInTrash = (collection, document) =>
    Boolean(document.trashedAt ?? getParentDirectory(collection, document)?.trashedAt);

  const namesByKey = new Map();
  function getName(collection, { id, title = labels.canvas }) {
    const key = `${collection}/${id}`;
    if (!namesByKey.has(key)) namesByKey.set(key, allocateName(title));
    return namesByKey.get(key);
  }

  const noteFields = ['title', 'formerTitles', 'notebookId', 'trashedAt', 'createdAt'];
  const notes = (await readAll(context, member, 'notes', noteFields)).sort(
    (first, second) =>
      isInTrash('notes', first) - isInTrash('notes', second) ||
      first.createdAt.localeCompare(second.createdAt),
  );
  const namedNotes = notes.map((note) => ({ ...note, name: getName('notes', note) }));
  // A later entry replaces an earlier one: a current title wins, then the first of `notes`.
  const namesByTitleKey = new Map([
    ...namedNotes.flatMap(({ formerTitles, name }) =>
      formerTitles.map((title) => [getTitleKey(title), name]),
    ),
    ...namedNotes.toReversed().map(({ title, name }) => [getTitleKey(title), name]),
  ]);

  /** Returns the path of a document's files, without an extension. */
  function getBasePath(collection, document) {
    const segments = [
      isInTrash(collection, document) && labels.directories.trash,
      labels.directories[collection],
      getParentDirectory(collection, document)?.name,
      getName(collection, document),
    ];
    return segments.filter(Boolean).join('/');
  }

  const noteTitlesById = new Map(notes.map(({ id, title }) => [id, title]));
  const canvasPathsById = new Map();
  for (const { id, noteId } of await readAll(context, member, 'canvases', ['noteId'])) {
    const title = `${labels.canvas} ${noteTitlesById.get(noteId) ?? ''}`;
    canvasPathsById.set(id, getBasePath('canvases', { id, title }));
  }

  return {
    getBasePath,
    findNoteName: (titleKey) => namesByTitleKey.get(titleKey),
    findCanvasPath: (canvasId) => canvasPathsById.get(canvasId),
  };
}
