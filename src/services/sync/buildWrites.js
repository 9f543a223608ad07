import isEqual from 'fast-deep-equal';
import { COLLECTION_REGISTRY } from '../../../functions/domain/collectionRegistry';
import { getDocumentKey } from './documentKeys';

function buildFieldChange({ schema, mapFields }, document, field, value) {
  if (!mapFields.includes(field)) {
    return { value: schema.shape[field].parse(value), baseValue: document[field] };
  }
  const pairs = Object.entries(value);
  schema.shape[field].parse(Object.fromEntries(pairs.filter(([, mapValue]) => mapValue !== null)));
  return {
    value,
    baseValue: Object.fromEntries(pairs.map(([key]) => [key, document[field][key] ?? null])),
  };
}

function buildUpdate(edit, document) {
  const changes = {};
  const baseValues = {};
  for (const [field, fieldValue] of Object.entries(edit.changes)) {
    const { value, baseValue } = buildFieldChange(
      COLLECTION_REGISTRY[edit.collection],
      document,
      field,
      fieldValue,
    );
    changes[field] = value;
    baseValues[field] = edit.baseValues?.[field] ?? baseValue;
  }
  return isEqual(changes, baseValues) ? null : { ...edit, changes, baseValues };
}

/** Replay deletes the document only if it still has the values that this device showed. */
function buildDelete(edit, document) {
  const fields = Object.keys(COLLECTION_REGISTRY[edit.collection].schema.shape);
  return {
    ...edit,
    baseValues: Object.fromEntries(fields.map((field) => [field, document[field]])),
  };
}

function buildWrite(edit, document) {
  if (edit.type === 'create') {
    return document
      ? null
      : { ...edit, changes: COLLECTION_REGISTRY[edit.collection].schema.parse(edit.changes) };
  }
  if (edit.type === 'delete') return document ? buildDelete(edit, document) : null;
  // An editor supplies `baseValues`. Its last text is kept even if the document has just been deleted.
  return document || edit.baseValues ? buildUpdate(edit, document ?? {}) : null;
}

/** An update with no changes: replay restores the parent to Trash if it was deleted elsewhere. */
function buildParentWrite(write, getDocument) {
  const { parent } = COLLECTION_REGISTRY[write.collection];
  if (!parent || write.type === 'delete') return null;
  const documentId = write.changes[parent.field] ?? getDocument(write)?.[parent.field];
  const parentWrite = {
    type: 'update',
    collection: parent.collection,
    documentId,
    changes: {},
    baseValues: {},
  };
  return getDocument(parentWrite) ? parentWrite : null;
}

/**
 * Validates `edits` against their schemas, and returns the writes of one outbox entry.
 * Edits that change nothing are left out. An invalid value throws.
 */
export function buildWrites(edits, getVisibleDocument) {
  const getDocument = (edit) => getVisibleDocument(getDocumentKey(edit));
  const writes = edits.map((edit) => buildWrite(edit, getDocument(edit))).filter(Boolean);
  const parentWrites = writes.map((write) => buildParentWrite(write, getDocument)).filter(Boolean);
  return [
    ...writes,
    ...new Map(parentWrites.map((write) => [getDocumentKey(write), write])).values(),
  ];
}
