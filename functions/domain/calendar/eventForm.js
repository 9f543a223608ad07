import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { titleSchema } from '../fields.js';
import { parseRecurrenceRule, recurrenceRuleSchema } from '../recurrence/rule.js';
import { locationSchema, REMINDER_FIELDS } from './collections.js';
import { fromSchedule, scheduleSchema, toSchedule } from './schedule.js';

function endsOnOrAfterStart({ schedule, recurrenceRule }) {
  const untilDate = recurrenceRule && parseRecurrenceRule(recurrenceRule)?.untilDate;
  return !untilDate || untilDate >= schedule.startDate;
}

export const eventFormSchema = z
  .object({
    title: titleSchema,
    location: locationSchema,
    schedule: scheduleSchema,
    recurrenceRule: recurrenceRuleSchema.nullable(),
    ...REMINDER_FIELDS,
  })
  .refine(endsOnOrAfterStart, {
    path: ['recurrenceRule'],
    params: { messageKey: 'event.repeatEndsBeforeStart' },
  });

export function toEventForm(event, { startAt, endAt }) {
  const { title, location, timeZone, recurrenceRule, reminders, reminderChannels } = event;
  const schedule = toSchedule({ startAt, endAt, timeZone });
  return { title, location, schedule, recurrenceRule, reminders, reminderChannels };
}

/** Returns the event fields of all or some form values. */
export const fromEventForm = ({ schedule, ...fields }) => ({
  ...fields,
  ...(schedule && fromSchedule(schedule)),
});

/** Returns only the event fields that the member changed, so that edits from another device survive. */
export function getEventFormChanges(initialValues, values) {
  const changedPairs = Object.entries(values).filter(
    ([name, value]) => !isEqual(value, initialValues[name]),
  );
  return fromEventForm(Object.fromEntries(changedPairs));
}
