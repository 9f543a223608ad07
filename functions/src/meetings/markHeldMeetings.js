import { toInstant } from '../../domain/dates.js';
import { hasMeetingEnded } from '../../domain/meetings/status.js';
import { forEachDocument } from '../jobs/forEachDocument.js';
import { toMeeting, updateMeeting } from './meetingTransactions.js';

export function markHeldMeetings(context) {
  const now = context.clock.now();
  const endedMeetings = context.db
    .collection('meetings')
    .where('status', '==', 'invited')
    .where('endAt', '<=', toInstant(now))
    .select('endAt');
  return forEachDocument(endedMeetings, ({ ref }) =>
    context.db.runTransaction(async (transaction) => {
      const meeting = toMeeting(await transaction.get(ref));
      if (meeting?.status === 'invited' && hasMeetingEnded(meeting, now))
        updateMeeting(context, transaction, meeting, { status: 'held' });
    }),
  );
}
