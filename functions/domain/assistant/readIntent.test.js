import fc from 'fast-check';
import { readIntent } from './readIntent.js';

/** Wednesday 13 January, 00:30 in Madrid. */
const OPTIONS = {
  now: Date.parse('2027-01-12T23:30:00Z'),
  timeZone: 'Europe/Madrid',
  locale: 'en',
};

const readMessage = (message) => readIntent(message, OPTIONS);

test.each([
  ['create task call supplier tomorrow', { title: 'Call supplier', date: '2027-01-14' }],
  ['Create task, call supplier tomorrow.', { title: 'Call supplier', date: '2027-01-14' }],
  [
    'Crea la tarea llamar al proveedor mañana',
    { title: 'Llamar al proveedor', date: '2027-01-14' },
  ],
  [
    '¿Puedes crear una tarea para llamar a Eva el viernes a las 10?',
    { title: 'Llamar a Eva', time: '10:00' },
  ],
  ['nueva tarea llamada al banco', { title: 'Llamada al banco' }],
  ['Remind me tomorrow to pay the rent', { title: 'Pay the rent', date: '2027-01-14' }],
  ['add buy paper to my to-do list', { title: 'Buy paper', date: null }],
  ['Add a task to review the NDA !high #legal', { priority: 'high', tags: ['legal'] }],
  ['Tengo que llamar al banco mañana', { title: 'Llamar al banco', date: '2027-01-14' }],
  ['Apunta llamar al banco', { title: 'Llamar al banco' }],
  ['Don’t let me forget to call the bank tomorrow', { title: 'Call the bank' }],
  ['Avísame mañana de llamar al banco', { title: 'Llamar al banco', date: '2027-01-14' }],
  ['Task: send invoice', { title: 'Send invoice' }],
  ['create a task', { title: '' }],
])('"%s" proposes a task', (message, fields) => {
  expect(readMessage(message)).toMatchObject({ type: 'command', collection: 'tasks', fields });
});

test('a task too long for a title keeps its text as the description', () => {
  const text = `Read ${'very '.repeat(50)}carefully`;
  expect(readMessage(`create task ${text}`).fields.description).toBe(text);
});

test.each([
  [
    'Schedule a meeting with Jon and Eva tomorrow at 10 about the lease',
    {
      title: 'Lease',
      date: '2027-01-14',
      time: '10:00',
      durationMinutes: 60,
      attendeeNames: ['Jon', 'Eva'],
    },
  ],
  [
    'Programa una reunión con Jon, Eva e Íñigo mañana a las 10 sobre el presupuesto',
    { title: 'Presupuesto', attendeeNames: ['Jon', 'Eva', 'Íñigo'] },
  ],
  [
    'Schedule a 30 minute call with Jon at 4pm',
    { title: 'Call with Jon', time: '16:00', durationMinutes: 30 },
  ],
  [
    'book a budget review tomorrow from 10 to 11:30',
    { title: 'Budget review', durationMinutes: 90 },
  ],
  ['convoca una reunión de media hora el lunes', { date: '2027-01-18', durationMinutes: 30 }],
  ['Schedule the budget review for Friday at 10', { title: 'Budget review', date: '2027-01-15' }],
  ['meeting with Jon tomorrow at 10', { title: 'Meeting with Jon', attendeeNames: ['Jon'] }],
  [
    'reunión mañana a las 10 con Jon: presupuesto',
    { title: 'Presupuesto', attendeeNames: ['Jon'] },
  ],
  ['set up a meeting in 2 hours', { time: '02:30', durationMinutes: 60 }],
])('"%s" proposes a meeting', (message, fields) => {
  expect(readMessage(message)).toMatchObject({ type: 'command', collection: 'meetings', fields });
});

test.each([
  ['What is due this week?', 'tasks', '2027-01-11', '2027-01-18'],
  ['¿Qué reuniones tengo mañana?', 'calendar', '2027-01-14', '2027-01-15'],
  ['que tengo hoy por la mañana', 'all', '2027-01-13', '2027-01-14'],
  ['¿Qué tengo pasado mañana?', 'all', '2027-01-15', '2027-01-16'],
  ['Agenda de mañana', 'all', '2027-01-14', '2027-01-15'],
  ['What’s on Wednesday?', 'all', '2027-01-13', '2027-01-14'],
  ['what did I have on Monday', 'all', '2027-01-11', '2027-01-12'],
  ['What is due by Friday?', 'tasks', '2027-01-13', '2027-01-16'],
  ['What’s due in the next 3 days?', 'tasks', '2027-01-13', '2027-01-16'],
  ['reuniones del 5 de enero', 'calendar', '2027-01-05', '2027-01-06'],
  ['¿Qué vence en febrero?', 'tasks', '2027-02-01', '2027-03-01'],
  ['Am I free this weekend?', 'calendar', '2027-01-16', '2027-01-18'],
  ['What should I work on today?', 'all', '2027-01-13', '2027-01-14'],
  ['When is the budget meeting tomorrow?', 'calendar', '2027-01-14', '2027-01-15'],
  ['Summarize my day', 'all', '2027-01-13', '2027-01-14'],
  ['Resume mi día', 'all', '2027-01-13', '2027-01-14'],
])('"%s" asks for the schedule', (message, scope, startDate, endDate) => {
  expect(readMessage(message)).toMatchObject({
    type: 'schedule',
    scope,
    period: { startDate, endDate },
  });
});

test.each([
  ['Summarise the note Lease questions', { collection: 'notes', subject: 'lease questions' }],
  ['Resume la última nota de voz', { collection: 'voiceNotes', isLatest: true, subject: '' }],
  ['Resume la reunión del lunes', { collection: 'meetings', period: { startDate: '2027-01-11' } }],
  ['What did we agree in the last meeting?', { collection: 'meetings', isLatest: true }],
  ['¿De qué trata la nota Dudas?', { collection: 'notes', subject: 'dudas' }],
  ['Resúmelo', { collection: null, subject: '' }],
])('"%s" asks for a summary', (message, fields) => {
  expect(readMessage(message)).toMatchObject({ type: 'summary', ...fields });
});

test.each([
  'Remind me what the landlord said',
  'Who has to create a task for the audit?',
  'Where is Jon’s resume?',
  'How much is the rent per month?',
  'When is the NDA due?',
  'When is it due?',
  'I need to know the price agreed for Friday',
  'Which tasks are not urgent?',
  'Is that urgent?',
  '¿Está libre mañana?',
  'What did he do yesterday?',
  'What did I not complete yesterday?',
  'Call with Jon yesterday at 10',
  'What did we agree for Friday?',
  'What haven’t I finished?',
  'What did I do about the lease?',
  'When is Jon free tomorrow?',
  'What do I have to sign to get the keys?',
  'Who was in the meeting?',
  'Move date of the Lisbon office',
  'Can we cancel the lease?',
  'What did we agree about the lease?',
])('"%s" is a question about content', (message) => {
  expect(readMessage(message).type).toBe('question');
});

test.each([
  'Move call movers to Friday',
  'Create a note about parking',
  'Add an event dentist on Thursday at 5',
  'Please cancel my meeting with Jon',
  'Marca llamar al banco como hecha',
  'Borra la nota Dudas',
  'Complete the task call movers',
  'Send an email to Jon',
  'Add Eva to the budget meeting',
  'Envía un correo a Jon',
  'Invita a Eva a la reunión',
  'Cambia la reunión al viernes',
])('"%s" is a command that the assistant does not offer', (message) => {
  expect(readMessage(message)).toEqual({ type: 'notice', notice: 'unsupported_command' });
});

test('any mix of known words has an intent', () => {
  const words =
    `create task meeting schedule a with next last week 31 999 days february del lunes at 25:00
    summarize mañana constructor for 0 hours ? "`.split(/\s+/);
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...words), { minLength: 1 }), (messageWords) => {
      const { type } = readMessage(messageWords.join(' '));
      expect(['command', 'schedule', 'summary', 'question']).toContain(type);
    }),
    { seed: 1, numRuns: 500 },
  );
});
