/**
 * The conflict rules. A device applies its pending writes to its cached copy with `applyWrite`,
 * and the replay transaction applies them to the server's copy with the same function.
 *
 * A write is `{ type, collection, documentId, changes, baseValues }`, where `type` is `create`,
 * `update` or `delete`, and `baseValues` holds what the device showed before the edit.
 */
import isEqual from 'fast-deep-equal';
import { COLLECTION_REGISTRY } from '../collectionRegistry.js';
import { toInstant } from '../dates.js';
import { mergeText } from './mergeText.js';

function mergeValue({ baseValue, editedValue, currentValue, isEditLatest }) {
  if (isEqual(currentValue, baseValue) || isEqual(currentValue, editedValue)) {
    return { value: editedValue, hasConflict: false };
  }
  return { value: isEditLatest ? editedValue : currentValue, hasConflict: true };
}

function mergeMapValue({ baseValue, editedValue, currentValue, isEditLatest }) {
  const value = { ...currentValue };
  let hasConflict = false;
  for (const key of Object.keys(editedValue)) {
    const result = mergeValue({
      baseValue: baseValue[key],
      editedValue: editedValue[key],
      currentValue: currentValue[key] ?? null,
      isEditLatest,
    });
    if (result.value === null) delete value[key];
    else value[key] = result.value;
    hasConflict ||= result.hasConflict;
  }
  return { value, hasConflict };
}

function mergeTextValue({ baseValue, editedValue, currentValue, isEditLatest }) {
  const [preferredText, otherText] = isEditLatest
    ? [editedValue, currentValue]
    : [currentValue, editedValue];
  const { text, hasConflict } = mergeText({ baseText: baseValue, preferredText, otherText });
  return { value: text, hasConflict, losingText: otherText };
}

function getMergeFunction({ textFields, mapFields }, field) {
  if (textFields.includes(field)) return mergeTextValue;
  return mapFields.includes(field) ? mergeMapValue : mergeValue;
}

function applyUpdate(currentDocument, { collection, changes, baseValues }, entry) {
  const fieldEditedAt = { ...currentDocument.fieldEditedAt };
  const document = { ...currentDocument, fieldEditedAt, lastEntryId: entry.id };
  const conflicts = [];
  for (const field of Object.keys(changes)) {
    const isEditLatest = entry.editedAt >= (fieldEditedAt[field] ?? 0);
    const mergeField = getMergeFunction(COLLECTION_REGISTRY[collection], field);
    const { value, hasConflict, losingText } = mergeField({
      baseValue: baseValues[field],
      editedValue: changes[field],
      currentValue: currentDocument[field],
      isEditLatest,
    });
    document[field] = value;
    if (isEditLatest) fieldEditedAt[field] = entry.editedAt;
    if (hasConflict) conflicts.push({ field, isEditLatest, losingText });
  }
  if (entry.editedAt > Date.parse(document.updatedAt))
    document.updatedAt = toInstant(entry.editedAt);
  return { document, conflicts };
}

/**
 * Returns `{ document, conflicts }` after `write` of the outbox entry `{ id, editedAt }`.
 * A document that does not exist is null. `document` is `currentDocument` when nothing changes.
 */
export function applyWrite(currentDocument, write, entry) {
  const unchangedResult = { document: currentDocument, conflicts: [] };

  if (write.type === 'create') {
    // Two devices that derive the same ID create one document.
    if (currentDocument) return unchangedResult;
    const createdAt = toInstant(entry.editedAt);
    const metadata = { createdAt, updatedAt: createdAt, fieldEditedAt: {}, lastEntryId: entry.id };
    return { document: { ...write.changes, ...metadata, id: write.documentId }, conflicts: [] };
  }
  if (!currentDocument) return unchangedResult;

  if (write.type === 'delete') {
    const isEditedElsewhere = Object.entries(write.baseValues).some(
      ([field, baseValue]) => !isEqual(currentDocument[field], baseValue),
    );
    if (!isEditedElsewhere) return { document: null, conflicts: [] };
    return { document: currentDocument, conflicts: [{ isEditLatest: false }] };
  }
  if (Object.keys(write.changes).length === 0) return unchangedResult;
  return applyUpdate(currentDocument, write, entry);
}
