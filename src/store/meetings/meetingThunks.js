import { buildDraft, buildInvitees } from '../../../functions/domain/meetings/buildDraft';
import { applyEdits, buildCreateEdit } from '../documents/edits';
import { selectProfile, selectTimeZone } from '../session/selectors';

/**
 * Creates a private draft and returns its ID. It sends nothing. `fields` has at least `title`,
 * `startAt` and `endAt`. `people` lists the `{ email, name, memberId }` to invite later.
 */
export const createMeeting =
  ({ id, people = [], ...fields }) =>
  (dispatch, getState, { createId }) => {
    const meetingId = id ?? createId();
    const draft = buildDraft(meetingId, selectProfile(getState()), {
      timeZone: selectTimeZone(getState()),
      invitees: buildInvitees(people),
      ...fields,
    });
    dispatch(applyEdits([buildCreateEdit('meetings', meetingId, draft)]));
    return meetingId;
  };
