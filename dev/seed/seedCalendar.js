import { createSchedule, fromSchedule } from '../../functions/domain/calendar/schedule.js';
import { addDays, getStartOfWeek } from '../../functions/domain/dates.js';

/** Each text is `[english, spanish]`. `day` counts from this week's Monday, unless `isFromToday`. */
const EVENTS = [
  {
    title: ['Daily', 'Daily'],
    day: -14,
    times: ['09:00', '09:30'],
    recurrenceRule: 'FREQ=WEEKLY;BYDAY=MO,WE',
  },
  { title: ['Budget draft', 'Borrador de gastos'], day: 0, times: ['11:00', '13:00'] },
  { title: ['Call', 'Llamada'], day: 2, times: ['12:00', '13:30'] },
  { title: ['Tax', 'IVA'], day: 2, times: ['12:30', '14:00'] },
  { title: ['Trip to Lisbon', 'Viaje a Lisboa'], day: 3, dayCount: 2 },
  {
    title: ['Site visit', 'Visita de obra'],
    location: ['Rua Augusta 24', 'Rua Augusta, 24'],
    day: 3,
    times: ['15:00', '16:30'],
    timeZone: 'Europe/Lisbon',
    reminders: [30, 1440],
  },
  { title: ['Lease terms', 'Revisar alquiler'], day: 4, times: ['10:00', '11:00'] },
  {
    title: ['Portuguese class', 'Clase de portugués'],
    location: ['Language school', 'Escuela de idiomas'],
    isFromToday: true,
    day: -7,
    times: ['18:30', '19:30'],
    recurrenceRule: 'FREQ=WEEKLY',
  },
  { title: ['Board update', 'Informe al consejo'], day: 10, times: ['16:00', '17:00'] },
  { title: ['Design conference', 'Congreso de diseño'], day: 15, dayCount: 3 },
];

export function seedCalendar({ addDocument, localize, today, timeZone: memberTimeZone }) {
  for (const event of EVENTS) {
    const {
      title,
      location = ['', ''],
      day,
      isFromToday,
      dayCount,
      times = [null],
      ...rest
    } = event;
    const { timeZone = memberTimeZone, ...fields } = rest;
    const date = addDays(isFromToday ? today : getStartOfWeek(today), day);
    const schedule = createSchedule({ date, time: times[0], endTime: times[1] }, timeZone);
    if (dayCount) schedule.endDate = addDays(date, dayCount - 1);
    addDocument('events', {
      ...fields,
      ...fromSchedule(schedule),
      title: localize(...title),
      location: localize(...location),
    });
  }
}
