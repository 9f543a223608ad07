match /users/{uid}/events/{documentId} {
  // Only the server writes the events of a calendar source.
  function isOwnEvent() {
    return resource == null || resource.data.get('sourceId', null) == null;
  }

  // Both bounds are dates, or both are instants.
  function hasValidInterval(data) {
    return data.startAt.size() == data.endAt.size()
      && (data.startAt < data.endAt || (data.startAt == data.endAt && isInstant(data.startAt)));
  }

  allow read: if isActiveOwner(uid);
  allow delete: if isActiveOwner(uid) && isOwnEvent();
  allow create, update: if isActiveOwner(uid) && isOwnEvent() && isValidEventsWrite()
    && hasValidInterval(request.resource.data);
}
