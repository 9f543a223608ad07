import { comparePositions } from '../tasks/positions.js';
import { actionItemSchema, agreementSchema } from './collections.js';

/** Rules cannot check the entries of a map, so every reader leaves out those that fail `schema`. */
export function listValidEntries(entriesById, schema) {
  return Object.entries(entriesById ?? {}).flatMap(([id, entry]) => {
    const { success, data } = schema.safeParse(entry);
    return success ? [{ ...data, id }] : [];
  });
}

export const listAgreements = (meeting) =>
  listValidEntries(meeting.agreements, agreementSchema).sort(comparePositions);

export const listActionItems = (meeting) =>
  listValidEntries(meeting.actionItems, actionItemSchema).sort(comparePositions);
