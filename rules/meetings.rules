// A list query must filter on both fields.
function canReadMeeting(meeting) {
  return isActiveMember()
    && meeting.orgId == getProfile().orgId
    && request.auth.uid in meeting.attendeeIds;
}

match /meetings/{meetingId} {
  function isOrganizer(meeting) {
    return canReadMeeting(meeting) && meeting.organizerId == request.auth.uid;
  }

  function isPrivateDraft(meeting) {
    return meeting.status == 'draft' && meeting.attendeeIds == [request.auth.uid];
  }

  function isContentUpdate(before, after) {
    return before.status in ['draft', 'invited', 'held']
      && !after.diff(before).affectedKeys().hasAny(['orgId', 'organizerId', 'attendeeIds', 'status', 'icsUid'])
      && (before.status == 'draft' || after.get('trashedAt', null) == null);
  }

  // The transaction that creates a meeting reads it first.
  allow get: if resource == null && isActiveMember();
  allow read: if canReadMeeting(resource.data);
  allow create: if isOrganizer(request.resource.data)
    && isPrivateDraft(request.resource.data)
    && isValidMeetingsWrite();
  allow update: if isOrganizer(resource.data)
    && isContentUpdate(resource.data, request.resource.data)
    && isValidMeetingsWrite();
  allow delete: if isOrganizer(resource.data) && isPrivateDraft(resource.data);

  match /signatures/{signerId} {
    allow read: if canReadMeeting(get(/databases/$(database)/documents/meetings/$(meetingId)).data);
  }
}
