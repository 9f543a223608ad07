match /users/{uid}/notebooks/{documentId} {
  allow read, delete: if isActiveOwner(uid);
  allow create, update: if isActiveOwner(uid) && isValidNotebooksWrite();
}

match /users/{uid}/notes/{documentId} {
  allow read, delete: if isActiveOwner(uid);
  allow create, update: if isActiveOwner(uid) && isValidNotesWrite();
}

match /users/{uid}/canvases/{documentId} {
  allow read, delete: if isActiveOwner(uid);
  allow create, update: if isActiveOwner(uid) && isValidCanvasesWrite();
}
