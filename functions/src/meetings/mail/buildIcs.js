import ical from 'ical-generator';
import { isDateOnly } from '../../../domain/dates.js';
import { getOwnIcsUid } from '../../../domain/meetings/status.js';

const PARTICIPATION_STATUSES = {
  pending: 'NEEDS-ACTION',
  accepted: 'ACCEPTED',
  tentative: 'TENTATIVE',
  declined: 'DECLINED',
};

/** A quoted iCalendar parameter cannot hold a quote, a backslash escape or a control character. */
const toCalendarUser = ({ name, email }) => ({
  name: (name || email).replace(/["\\\p{Cc}]/gu, ' ').trim() || email,
  email,
});

/** Returns the iCalendar text of a mail snapshot. The UID is always Pauta's own, and times are UTC. */
export function buildIcs(meeting, method) {
  const calendar = ical({ method, prodId: { company: 'Pauta', product: 'Meetings' } });
  calendar.createEvent({
    id: getOwnIcsUid(meeting.id),
    sequence: meeting.sequence,
    stamp: new Date(meeting.createdAt),
    status: method === 'CANCEL' ? 'CANCELLED' : 'CONFIRMED',
    start: new Date(meeting.startAt),
    end: new Date(meeting.endAt),
    allDay: isDateOnly(meeting.startAt),
    summary: meeting.title,
    location: meeting.location || null,
    description: meeting.agendaMd || null,
    organizer: toCalendarUser(meeting.organizer),
    attendees: meeting.attendees.map((attendee) => ({
      ...toCalendarUser(attendee),
      status: PARTICIPATION_STATUSES[attendee.response],
      rsvp: method === 'REQUEST',
    })),
  });
  return calendar.toString();
}
