/** The online actions of a meeting. None is queued: each runs once, when the member asks. */
import { SECOND_MS } from '../../../functions/domain/durations';
import { MAX_INVITATION_FILE_BYTE_COUNT } from '../../../functions/domain/meetings/schemas';
import { createRefusal } from '../../utils/createRefusal';
import { callFunction } from '../callFunction';
import { selectTimeZone } from '../session/selectors';
import { selectIsConnected, selectPendingCount } from '../sync/syncSlice';

const POLL_INTERVAL_MS = 50;
const PENDING_EDITS_TIMEOUT_MS = 30 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 300 * SECOND_MS;

function assertConnected(state) {
  if (!selectIsConnected(state)) throw createRefusal('meeting_needs_connection');
}

async function waitForPendingEdits(getState, clock) {
  const deadline = clock.now() + PENDING_EDITS_TIMEOUT_MS;
  assertConnected(getState());
  while (selectPendingCount(getState()) > 0) {
    if (clock.now() > deadline) throw createRefusal('unreachable');
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    assertConnected(getState());
  }
}

/** Calls the function `name` once the server has every edit made on this device. */
export const callAfterSync =
  (name, data) =>
  async (dispatch, getState, { clock }) => {
    await waitForPendingEdits(getState, clock);
    return dispatch(callFunction(name, data));
  };

/** Lets the member pick a file. Resolves to the result of `previewInvitation`, or null. */
export const pickInvitation =
  () =>
  async (dispatch, getState, { files }) => {
    assertConnected(getState());
    const file = await files.pickFile();
    if (!file) return null;
    if (file.size > MAX_INVITATION_FILE_BYTE_COUNT) throw createRefusal('invitation_too_large');
    const data = {
      fileName: file.name,
      base64: await file.readBase64(),
      timeZone: selectTimeZone(getState()),
    };
    return dispatch(callFunction('previewInvitation', data, { timeout: UPLOAD_TIMEOUT_MS }));
  };
