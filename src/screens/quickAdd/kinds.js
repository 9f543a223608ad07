import { eventQuickAddKind } from '../calendar/quickAddKind';
import { meetingQuickAddKind } from '../meetings/quickAddKind';
import { noteQuickAddKind } from '../notes/quickAddKind';
import { taskQuickAddKind } from '../tasks/quickAddKind';

/**
 * What quick add can create, by collection. A kind is:
 *
 * - `matchKinds`: the kinds of phrase that it reads. Any other stays in the title.
 * - `placeholderKey`: the translation of an example.
 * - `Details`: optional content below the chips, with props `{ parsed, options, onChange }`.
 * - `Destination`: optional control beside the Add button, with props `{ options, onChange }`.
 * - `create({ parsed, options, t, navigation })`: returns a thunk. `parsed` is the result of
 *   `parseQuickAdd`, and `options` starts as the sheet's `defaults`.
 */
export const QUICK_ADD_KINDS = {
  tasks: taskQuickAddKind,
  events: eventQuickAddKind,
  notes: noteQuickAddKind,
  meetings: meetingQuickAddKind,
};
