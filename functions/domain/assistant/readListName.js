const ASK = '(?:(?:what are|show|show me|list|cuales son|muestrame|ensename|dime|lista) )?';
const IS_THERE =
  '(?:do i have|is there|are there|tengo|hay|me queda)(?: any| algo| alguna| algun)?';
const MINUTES = '(?:minutes|anything|something|documents|actas?|documentos?)';
const RECENT = '(?:latest|recent|most recent)';

const LIST_PATTERNS = Object.entries({
  toSign: [
    `(?:what|which)(?: ${MINUTES})? (?:do i (?:still )?(?:have|need) to|must i|should i) sign`,
    `(?:what|which)(?: ${MINUTES})?(?: is| s| are)? (?:waiting for|awaiting|needs?|pending) my signature`,
    `(?:${IS_THERE} |${ASK})(?:${MINUTES} )?(?:(?:i (?:have|need) )?to sign|(?:waiting for|awaiting) my signature)`,
    `do i (?:have|need) to sign ${MINUTES}`,
    `${ASK}(?:my |mis )?(?:pending signatures|firmas pendientes)`,
    `(?:que )?(?:${MINUTES} )?(?:tengo que|debo|me (?:falta|queda)n?(?: por)?) firmar(?: algo| algun acta| alguna acta)?`,
    `(?:que )?(?:${MINUTES} )?(?:${IS_THERE} )?(?:${MINUTES} )?(?:pendientes? de firmar?|(?:que|por|para|sin) firmar)`,
  ],
  missingSignatures: [
    'who (?:has not|hasn t|still (?:has|needs) to) sign(?:ed)?(?: the minutes)?(?: yet)?',
    '(?:a )?quien(?:es)? (?:(?:le )?faltan? por firmar|no han? firmado)(?: el acta| las actas)?(?: todavia| aun)?',
  ],
  toAnswer: [
    `(?:${IS_THERE} |${ASK})(?:my )?(?:(?:pending|unanswered|new) )?(?:meeting )?(?:invitations|invites)(?: to answer| pending)?`,
    '(?:what|which) (?:invitations|invites) do i (?:have|need)(?: to answer)?',
    `(?:${IS_THERE} |que |${ASK})(?:mis )?invitacion(?:es)?(?: tengo)?(?: pendientes?| (?:sin|por) (?:responder|contestar))?`,
  ],
  projects: [
    `${ASK}(?:my|mis) (?:projects|proyectos)`,
    '(?:what|which|how many) projects (?:do i have|am i working on)',
    '(?:que|cuantos) proyectos tengo|en que proyectos (?:estoy|trabajo|estoy trabajando)',
  ],
  notes: [`${ASK}my (?:${RECENT} )?notes`, `${ASK}mis (?:ultimas )?notas(?: recientes)?`],
  voiceNotes: [
    `${ASK}my (?:${RECENT} )?(?:recordings|voice notes)`,
    `${ASK}mis (?:ultimas )?(?:grabaciones|notas de voz)(?: recientes)?`,
  ],
}).map(([name, sources]) => [
  name,
  new RegExp(`^(?:${sources.join('|')})(?: today| this week| hoy| esta semana)?$`),
]);

/** Returns the name of the list that the folded `text` asks for, or null. */
export const readListName = (text) =>
  LIST_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
