import { parseActionText } from '../../../functions/domain/tasks/parseActionText';

/** "By Friday" counts from the day of the recording. `options` is that of `parseActionText`. */
export const parseSpokenAction = ({ createdAt, lang }, text, options) =>
  parseActionText(text, { ...options, now: createdAt, locale: lang });
