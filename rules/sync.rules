// Whether a create or update touches only `fields` and the sync metadata.
function isSyncedWrite(fields) {
  let data = request.resource.data;
  let writtenKeys = data.diff(resource == null ? {} : resource.data).affectedKeys();
  return writtenKeys.hasOnly(fields.concat(['createdAt', 'updatedAt', 'fieldEditedAt', 'lastEntryId', 'syncedAt']))
    && data.syncedAt == request.time
    && isInstant(data.createdAt)
    && isInstant(data.updatedAt)
    && data.fieldEditedAt is map && data.fieldEditedAt.keys().hasOnly(fields)
    && (data.lastEntryId == null || (data.lastEntryId is string && data.lastEntryId.size() <= 64));
}

function isDate(value) {
  return value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
}

function isInstant(value) {
  return value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}[.][0-9]{3}Z');
}

// Triggers build paths from IDs, and would retry for ever on one that Firestore refuses.
function isDocumentId(value) {
  return value is string && value.matches('[^/]+') && !value.matches('(?s)[.]{1,2}|__.*__');
}

match /users/{uid}/conflictCopies/{documentId} {
  allow read, delete: if isActiveOwner(uid);
  allow create, update: if isActiveOwner(uid) && isValidConflictCopiesWrite();
}

match /users/{uid}/tombstones/{tombstoneId} {
  function isValidTombstone(data) {
    return data.keys().hasOnly(['collection', 'documentId', 'syncedAt'])
      && isDocumentId(data.documentId)
      && tombstoneId == data.collection + '_' + data.documentId
      && data.syncedAt == request.time;
  }

  allow read: if isActiveOwner(uid);
  allow create, update: if isActiveOwner(uid) && isValidTombstone(request.resource.data);
}

match /users/{uid}/outboxReceipts/{streamId} {
  function isValidReceipt(data) {
    return data.keys().hasOnly(['lastSequence', 'skippedSequences', 'expiresAt'])
      && data.lastSequence is int
      && data.get('skippedSequences', []) is list
      && data.expiresAt is timestamp;
  }

  allow get: if isActiveOwner(uid);
  allow create, update: if isActiveOwner(uid) && isValidReceipt(request.resource.data);
}
