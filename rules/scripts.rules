match /users/{uid}/scripts/{documentId} {
  allow read, delete: if isActiveOwner(uid);
  allow create, update: if isActiveOwner(uid) && isValidScriptsWrite();
}
