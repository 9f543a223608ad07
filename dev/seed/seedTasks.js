import { addDays, fromLocalDateTime } from '../../functions/domain/dates.js';
import { INBOX_PROJECT_ID } from '../../functions/domain/tasks/collections.js';

/** Each text is `[english, spanish]`. `due` is `[days from today, time]`. */
const PROJECTS = [
  {
    id: INBOX_PROJECT_ID,
    tasks: [
      { title: ['Renew the domain', 'Renovar el dominio'], due: [5] },
      { title: ['Reply to the insurer', 'Responder a la aseguradora'], due: [0], tags: ['legal'] },
      {
        title: ['Read the accessibility report', 'Leer el informe de accesibilidad'],
        priority: 'low',
      },
    ],
  },
  {
    name: ['Lisbon office', 'Oficina de Lisboa'],
    tasks: [
      {
        title: ['Send the revised NDA', 'Enviar el acuerdo revisado'],
        priority: 'urgent',
        due: [-1],
        tags: ['legal'],
        comments: [
          ['They accept the two-year term.', 'Aceptan el plazo de dos años.'],
          ['Clause 7 still needs a look.', 'Falta revisar la cláusula 7.'],
        ],
      },
      {
        title: ['Approve Q1 budget', 'Aprobar el presupuesto'],
        description: [
          'Check the fit-out line against the three quotes.',
          'Comparar la partida de obra con las tres ofertas.',
        ],
        priority: 'high',
        due: [0, '17:00'],
        tags: ['finance', 'ops'],
        checklist: [
          ['Collect team estimates', 'Reunir las estimaciones'],
          ['Add 10% contingency', 'Añadir un 10 % de imprevistos'],
          ['Review with finance', 'Revisar con finanzas'],
          ['Send for signature', 'Enviar a firma'],
        ],
        comments: [
          [
            'Finance wants the rent as its own line.',
            'Finanzas quiere el alquiler en una partida aparte.',
          ],
        ],
      },
      {
        title: [
          'Compare three fit-out quotes before the site visit',
          'Comparar las tres ofertas de obra antes de la visita',
        ],
        due: [3],
        tags: ['ops'],
      },
      {
        title: ['Weekly report to the board', 'Informe semanal al consejo'],
        due: [6],
        recurrenceRule: 'FREQ=WEEKLY',
      },
      {
        title: ['Choose the furniture', 'Elegir el mobiliario'],
        status: 'backlog',
        priority: 'low',
      },
      { title: ['Plan the opening party', 'Organizar la inauguración'], status: 'backlog' },
      {
        title: ['Draft lease terms', 'Redactar el contrato de alquiler'],
        description: [
          'Include the break clause and the rent-free period.',
          'Incluir la cláusula de salida y los meses de carencia.',
        ],
        status: 'in_progress',
        priority: 'high',
        due: [2],
        tags: ['legal'],
      },
      { title: ['Book the movers', 'Contratar la mudanza'], status: 'in_progress', tags: ['ops'] },
      { title: ['Floor plan', 'Plano de la planta'], status: 'review' },
      { title: ['Shortlist three buildings', 'Preseleccionar tres edificios'], status: 'done' },
      {
        title: ['Open a local bank account', 'Abrir una cuenta local'],
        status: 'done',
        tags: ['finance'],
      },
    ],
  },
  {
    name: ['Spring launch', 'Lanzamiento de primavera'],
    tasks: [
      { title: ['Write the press release', 'Escribir la nota de prensa'], due: [8] },
      {
        title: ['Record the demo', 'Grabar la demostración'],
        status: 'in_progress',
        due: [1, '11:00'],
      },
      { title: ['Agree on pricing', 'Acordar los precios'], status: 'done' },
      { title: ['Interview five customers', 'Entrevistar a cinco clientes'], status: 'done' },
      { title: ['Pick the launch date', 'Fijar la fecha'], status: 'done' },
    ],
  },
  {
    name: ['Hiring', 'Contratación'],
    tasks: [
      {
        title: ['Screen the designer applications', 'Cribar las candidaturas de diseño'],
        due: [4],
      },
      { title: ['Prepare the interview questions', 'Preparar las preguntas'], status: 'backlog' },
      { title: ['Publish the job ad', 'Publicar la oferta'], status: 'done' },
    ],
  },
  {
    name: ['Annual audit', 'Auditoría anual'],
    archived: true,
    tasks: [{ title: ['Send the ledgers', 'Enviar los libros'], status: 'done' }],
  },
];

const SPANISH_TAGS = { legal: 'legal', finance: 'finanzas', ops: 'logística' };

function seedTask({ addDocument, localize, today, timeZone }, task) {
  const { title, description = ['', ''], due, checklist = [], comments = [], ...fields } = task;
  const taskId = addDocument('tasks', {
    status: 'todo',
    ...fields,
    recurrenceStartDate: fields.recurrenceRule ? addDays(today, due[0]) : null,
    title: localize(...title),
    tags: (fields.tags ?? []).map((tag) => localize(tag, SPANISH_TAGS[tag])),
    description: localize(...description),
    dueAt: due
      ? fromLocalDateTime({ date: addDays(today, due[0]), time: due[1] ?? null }, timeZone)
      : null,
  });
  checklist.forEach((text, position) => {
    addDocument('checklistItems', {
      taskId,
      text: localize(...text),
      position,
      done: position < 2,
    });
  });
  for (const body of comments) addDocument('comments', { taskId, body: localize(...body) });
}

export function seedTasks(workspace) {
  const { addDocument, localize } = workspace;
  PROJECTS.forEach(({ id, name, archived = false, tasks }, index) => {
    const createdAt = new Date(workspace.context.clock.now() + index).toISOString();
    const projectId =
      id ?? addDocument('projects', { name: localize(...name), archived, createdAt });
    tasks.forEach((task, position) => seedTask(workspace, { ...task, projectId, position }));
  });
}
