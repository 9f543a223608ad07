import { compareByField } from '../../utils/sortedArrays';

const compareNewestFirst = compareByField('createdAt', 'desc');

export const VOICE_INDEXES = {
  voiceNotes: {
    newestFirst: { getKeys: () => ['all'], compare: compareNewestFirst },
    byStatus: { getKeys: (note) => [note.status ?? 'recorded'], compare: compareNewestFirst },
    byMeeting: {
      getKeys: (note) => (note.meetingId ? [note.meetingId] : []),
      compare: compareByField('createdAt'),
    },
  },
};
