import { createAsker, listCitedTitles } from '../support/assistant.js';
import { seedAssistantWeek } from '../support/seedAssistantWeek.js';
import { setUpServer } from '../support/server.js';

/** The server's clock stands at Wednesday 2027-01-13, 09:00 in Madrid. */
const server = setUpServer();
let marta;
beforeEach(async () => {
  marta = await createAsker(server);
  await seedAssistantWeek(marta);
});

/** Asks each of `questions` in an empty thread, and resolves to `readReply` of each, by question. */
async function askEach(questions, readReply) {
  const results = {};
  for (const question of questions) {
    results[question] = readReply(await marta.ask(question));
    await marta.callFunction('clearAssistantMessages', null);
  }
  return results;
}

const buildExpected = (questions, value) =>
  Object.fromEntries(questions.map((question) => [question, value]));

test.each([
  [
    [
      'What do I have to sign?',
      'Are there any minutes waiting for my signature?',
      '¿Qué tengo que firmar?',
      '¿Tengo actas pendientes de firma?',
    ],
    ['Acme pricing'],
  ],
  [
    ['Do I have any invitations to answer?', '¿Tengo invitaciones sin responder?'],
    ['Budget review'],
  ],
  [
    ['What did I do today?', '¿Qué he hecho hoy?'],
    ['Breakfast', 'Pay rent'],
  ],
  [['What did I do yesterday?', '¿Qué hice ayer?'], ['Acme pricing']],
  [['What did I finish last week?', '¿Qué tareas terminé la semana pasada?'], ['File taxes']],
  [['Which tasks have I completed this week?', '¿Qué he terminado esta semana?'], ['Pay rent']],
  [
    [
      "What's overdue?",
      'Do I have any overdue tasks?',
      '¿Qué tengo atrasado?',
      '¿Tengo tareas vencidas?',
    ],
    ['Call movers'],
  ],
  [["What's overdue in Office move?", '¿Qué tengo atrasado en Office move?'], ['Call movers']],
  [
    [
      "What's next?",
      'When is my next meeting?',
      '¿Qué tengo ahora?',
      '¿Cuándo es mi próxima reunión?',
    ],
    ['Budget review'],
  ],
  [
    [
      'When was my last meeting with Jon?',
      'When did I last meet Jon?',
      '¿Cuándo fue mi última reunión con Jon?',
      '¿Cuándo me reuní con Jon por última vez?',
    ],
    ['Acme pricing'],
  ],
  [['When is my next meeting with Jon Smith?', '¿Cuándo fue mi última reunión con Zoe?'], []],
  [
    [
      'What do I have tomorrow at 10?',
      'What time is my first meeting tomorrow?',
      '¿Qué tengo mañana a las 10?',
      '¿A qué hora empiezo mañana?',
    ],
    ['Dentist'],
  ],
  [
    [
      'What is in project Office move?',
      "What's the status of Office move?",
      'Summarize project Office move',
      '¿Qué hay en el proyecto Office move?',
      '¿Cómo va Office move?',
      'Resume el proyecto Office move',
    ],
    ['Call movers', 'Floor plan'],
  ],
  [['What projects do I have?', '¿Qué proyectos tengo?'], ['Office move']],
  [
    [
      'What am I working on?',
      "What's in progress?",
      '¿En qué estoy trabajando?',
      '¿Qué tareas están en curso?',
    ],
    ['Floor plan'],
  ],
  [['Which tasks have no date?', '¿Qué tareas no tienen fecha?'], ['Floor plan']],
  [
    [
      'What should I do first?',
      'What do I have today?',
      '¿Por dónde empiezo?',
      '¿Qué tengo para hoy?',
    ],
    ['Breakfast', 'Budget review', 'Call movers'],
  ],
  [['What are my priorities?', '¿Cuáles son mis prioridades?'], ['Send the NDA']],
  [["What's in my inbox?", '¿Qué hay en mi bandeja de entrada?'], ['Send the NDA']],
  [['When is the NDA due?', '¿Cuándo vence el NDA?'], ['Send the NDA']],
  [
    ['How many tasks do I have?', '¿Cuántas tareas tengo?'],
    ['Send the NDA', 'Call movers', 'Floor plan'],
  ],
  [['Show my latest notes', 'Muéstrame mis últimas notas'], ['Lease']],
])('%j list %j', async (questions, titles) => {
  expect(await askEach(questions, listCitedTitles)).toEqual(buildExpected(questions, titles));
});

test.each([
  [['Where is my next meeting?', '¿Dónde es mi próxima reunión?'], 'Room 2'],
  [['Who is in my next meeting?', '¿Quién viene a la próxima reunión?'], 'Jon Larrea, Marta Ruiz'],
  [
    [
      "What's the agenda for my next meeting?",
      "What's on the agenda for the budget review?",
      '¿Cuál es el orden del día de la próxima reunión?',
    ],
    'Travel\nHiring',
  ],
  [
    [
      "Who hasn't signed?",
      "Who hasn't signed the Acme minutes yet?",
      '¿Quién falta por firmar?',
      '¿Quién no ha firmado el acta de Acme pricing?',
    ],
    'Marta Ruiz',
  ],
  [['Do I have any action items?', '¿Tengo acciones pendientes?'], 'Draft the offer'],
  [
    [
      'What does Jon have to do?',
      "What are Jon's action items?",
      '¿Qué tiene que hacer Jon?',
      '¿Qué tiene pendiente Jon?',
    ],
    'Book the room (Jon Larrea)',
  ],
  [
    [
      'What did we agree with Jon?',
      'What was agreed with Acme?',
      '¿Qué acordamos con Jon?',
      '¿En qué quedamos con Acme?',
    ],
    'Prices stay fixed.',
  ],
  [
    ['What did we decide yesterday?', '¿Qué se decidió ayer?'],
    'Prices stay fixed.\nDraft the offer (Marta Ruiz)\nBook the room (Jon Larrea)',
  ],
  [['Find notes about the deposit', 'Busca notas sobre el depósito'], 'The deposit is two months.'],
  [['What did we agree with Zoe?', '¿Qué tiene que hacer Zoe?'], ''],
])('%j answer %j', async (questions, content) => {
  expect(await askEach(questions, (reply) => reply.content)).toEqual(
    buildExpected(questions, content),
  );
});

test('free time is the gaps of that day', async () => {
  const questions = [
    'When am I free tomorrow?',
    'Am I free tomorrow at 4?',
    '¿Cuándo estoy libre mañana?',
    '¿Tengo algún hueco mañana por la tarde?',
  ];
  const intervals = [
    { startTime: '09:00', endTime: '11:00' },
    { startTime: '11:30', endTime: '18:00' },
  ];
  expect(await askEach(questions, (reply) => reply.schedule.freeDays)).toEqual(
    buildExpected(questions, [{ date: '2027-01-14', intervals }]),
  );
});

test('a follow-up to what was done keeps to what was done', async () => {
  await marta.ask('What did I finish this week?');
  expect(listCitedTitles(await marta.ask('And last week?'))).toEqual(['File taxes']);
});
