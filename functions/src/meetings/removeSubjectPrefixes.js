const REPLY_PREFIXES = 're|fwd?|rv|reenv|aw|wg|tr|enc';
const INVITATION_PREFIXES = [
  '(?:(?:new|updated) )?invit(?:ation|e)(?: with note| from an unknown sender)?',
  'invitaci[oó]n(?: actualizada)?(?: con nota| de un remitente desconocido)?',
  'meeting (?:invitation|request)|convocatoria de reuni[oó]n',
  'accepted|tentative|aceptad[oa]|provisional',
].join('|');

const PREFIX_PATTERN = new RegExp(
  `^(?:(?:${REPLY_PREFIXES}|${INVITATION_PREFIXES}) ?(?:\\[\\d+\\]|\\(\\d+\\))?: ?|\\[ext(?:ernal|erno)?\\]:? ?)+`,
  'i',
);

/** Google Calendar ends a subject with ` @ time (recipient)`. */
const SCHEDULE_SUFFIX_PATTERN = / @ [^@]{1,100} \([^\s()@]+@[^\s()@]+\)$/;

/**
 * Returns `subject`, whose whitespace is collapsed, without what mail and calendar programs add to
 * it. "Cancelled:" stays, because it changes the meaning.
 */
export const removeSubjectPrefixes = (subject) =>
  subject.replace(PREFIX_PATTERN, '').replace(SCHEDULE_SUFFIX_PATTERN, '');
