/** A question that opens with a negation, such as "Don't I have…?", still asks for what it names. */
const NEGATION_PATTERN = /(?<!^|^don )\b(?:not|t|no|non|sin)\b/;

/** The first pattern that sets a field decides it. */
const FILTER_PATTERNS = [
  [
    '(?:have |with )?no (?:due )?date|without a (?:due )?date|undated|sin fecha|no tienen fecha',
    { isUndatedOnly: true },
  ],
  ['not (?:done|finished|completed)|unfinished|sin (?:hacer|terminar)', {}],
  ['overdue|late|past due|(?:vencid|atrasad|retrasad)[oa]s?', { isOverdueOnly: true }],
  ['urgent(?:es?)?', { priorities: ['urgent'] }],
  [
    '(?:high|top) priority|(?:top )?priorities|important(?:es?)?|prioritarias|prioridades|prioridad alta|alta prioridad',
    { priorities: ['high', 'urgent'] },
  ],
  [
    'in progress|am i working on|en (?:curso|marcha|progreso)|en que estoy trabajando',
    { statuses: ['in_progress'] },
  ],
  ['(?:in|under) review|en revision', { statuses: ['review'] }],
  [
    [
      'did i (?:finish|complete|close|get done)',
      'i (?:ve |have )?(?:finished|completed|closed)',
      '(?:completed|finished|done) tasks|tasks (?:are|were) (?:completed|finished|done)',
      '(?<=que |tareas )(?:termine|complete|acabe|cerre|he (?:termin|complet|acab|cerr)ado)',
      'tareas (?:hechas|terminadas|completadas)',
    ].join('|'),
    { isCompleted: true },
  ],
].map(([source, fields]) => [new RegExp(`\\b(?:${source})\\b`), fields]);

const NO_FILTERS = {
  isUndatedOnly: false,
  isOverdueOnly: false,
  isCompleted: false,
  priorities: null,
  statuses: null,
};

/**
 * Reads the words that narrow a list of tasks from folded `text`. Returns the fields of `NO_FILTERS`,
 * and a `remainder` with "tasks" in place of those words. A negated filter is not read.
 */
export function readTaskFilters(text) {
  let filters = {};
  let remainder = text;
  for (const [pattern, fields] of FILTER_PATTERNS) {
    if (!pattern.test(remainder)) continue;
    filters = { ...fields, ...filters };
    remainder = remainder.replace(pattern, 'tasks');
  }
  if (NEGATION_PATTERN.test(remainder)) return { ...NO_FILTERS, remainder: text };
  return { ...NO_FILTERS, ...filters, remainder };
}
