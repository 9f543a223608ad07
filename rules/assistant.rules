// The chunks, under users/{uid}/assistant, have no rule: only the server reads them.
match /users/{uid}/chatMessages/{messageId} {
  allow read: if isActiveOwner(uid);
}
