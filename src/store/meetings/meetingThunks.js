import { isKnownTimeZone } from '../../../functions/domain/calendar/timeZones';
import { deriveId } from '../../../functions/domain/deriveId';
import { buildDraft, buildInvitees } from '../../../functions/domain/meetings/buildDraft';
import { MAX_ICS_UID_LENGTH } from '../../../functions/domain/meetings/collections';
import { getSourceEventKey } from '../../../functions/domain/meetings/sourceEvents';
import { getDefaultReminders } from '../../../functions/domain/reminders/preferences';
import { applyEdits, buildCreateEdit } from '../documents/edits';
import { selectProfile, selectTimeZone } from '../session/selectors';
import { selectEventMeeting } from './selectors';

/**
 * Creates a private draft and returns its ID. It sends nothing. `fields` has at least `title`,
 * `startAt` and `endAt`. `people` lists the `{ email, name, memberId }` to invite later.
 */
export const createMeeting =
  ({ id, people = [], ...fields }) =>
  (dispatch, getState, { createId }) => {
    const meetingId = id ?? createId();
    const profile = selectProfile(getState());
    const draft = buildDraft(meetingId, profile, {
      ...getDefaultReminders(profile.preferences),
      timeZone: selectTimeZone(getState()),
      invitees: buildInvitees(people.filter(({ email }) => email !== profile.email)),
      ...fields,
    });
    dispatch(applyEdits([buildCreateEdit('meetings', meetingId, draft)]));
    return meetingId;
  };

/**
 * Returns the ID of the meeting that holds the minutes of `occurrence`, a result of
 * `listEventOccurrences(event)`. It creates a private one if there is none, and sends nothing.
 */
export const takeMinutes = (event, occurrence) => (dispatch, getState) => {
  const existingMeeting = selectEventMeeting(getState(), event, occurrence);
  if (existingMeeting) return existingMeeting.id;
  const profile = selectProfile(getState());
  const sourceEventKey = getSourceEventKey(event, occurrence);
  const { title, location, timeZone, reminders, reminderChannels } = event;
  return dispatch(
    createMeeting({
      // Any member can test whether a meeting ID exists, and only this one can read `createdAt`.
      id: deriveId('eventMinutes', profile.id, profile.createdAt, sourceEventKey),
      title,
      location,
      startAt: occurrence.startAt,
      endAt: occurrence.endAt,
      sourceEventKey,
      icsUid: event.externalUid?.slice(0, MAX_ICS_UID_LENGTH) || null,
      ...(isKnownTimeZone(timeZone) && { timeZone }),
      ...(!event.sourceId && { reminders, reminderChannels }),
    }),
  );
};
