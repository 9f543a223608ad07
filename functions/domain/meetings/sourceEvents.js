/** The `sourceEventKey` of an occurrence. It stays the same when the occurrence leaves its series. */
export function getSourceEventKey(event, { occurrenceDate }) {
  const date = event.seriesDate ?? occurrenceDate;
  const eventId = event.seriesId ?? event.id;
  return date ? `${eventId}_${date}` : eventId;
}
