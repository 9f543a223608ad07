match /users/{uid}/calendarSources/{documentId} {
  allow read: if isActiveOwner(uid);
  allow update: if isActiveOwner(uid) && isValidCalendarSourcesWrite();
}
