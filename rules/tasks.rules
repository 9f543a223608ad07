match /users/{uid}/projects/{documentId} {
  allow read, delete: if isActiveOwner(uid);
  allow create, update: if isActiveOwner(uid) && isValidProjectsWrite();
}

match /users/{uid}/tasks/{documentId} {
  allow read, delete: if isActiveOwner(uid);
  allow create, update: if isActiveOwner(uid) && isValidTasksWrite();
}

match /users/{uid}/checklistItems/{documentId} {
  allow read, delete: if isActiveOwner(uid);
  allow create, update: if isActiveOwner(uid) && isValidChecklistItemsWrite();
}

match /users/{uid}/comments/{documentId} {
  allow read, delete: if isActiveOwner(uid);
  allow create, update: if isActiveOwner(uid) && isValidCommentsWrite();
}
