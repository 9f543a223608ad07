import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useRequest } from '../../../hooks/useRequest';
import { callAfterSync } from '../../../store/meetings/requestThunks';

/** `run(attendeeId, response)` records an answer, which is `pendingValue` meanwhile. */
export function useResponseRequest(meeting) {
  const dispatch = useDispatch();
  const [lastResponse, setLastResponse] = useState(null);
  const { run, isPending, errorMessage } = useRequest((attendeeId, response) => {
    setLastResponse(response);
    return dispatch(
      callAfterSync('recordResponse', { meetingId: meeting.id, attendeeId, response }),
    );
  });
  return { run, errorMessage, pendingValue: isPending ? lastResponse : null };
}
