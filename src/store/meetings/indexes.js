import { listEventPeriodKeys } from '../../../functions/domain/calendar/periodKeys';
import { compareByField } from '../../utils/sortedArrays';

const compareStarts = compareByField('startAt');

const listAwaitedSignerIds = (meeting) =>
  Object.values(meeting.attendees ?? {})
    .filter(({ signStatus }) => signStatus === 'requested')
    .map(({ memberId }) => memberId);

/** Every index includes cancelled meetings. */
export const MEETING_INDEXES = {
  meetings: {
    byStart: { getKeys: () => ['all'], compare: compareStarts },
    byPeriod: { getKeys: listEventPeriodKeys, compare: compareStarts },
    byIcsUid: { getKeys: (meeting) => [meeting.icsUid], compare: compareStarts },
    bySourceEvent: {
      getKeys: (meeting) => (meeting.sourceEventKey ? [meeting.sourceEventKey] : []),
      compare: compareStarts,
    },
    byAwaitedSigner: { getKeys: listAwaitedSignerIds, compare: compareStarts },
  },
};
