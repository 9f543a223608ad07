import { randomUUID } from 'node:crypto';
import { toInstant } from '../../functions/domain/dates.js';
import { MINUTE_MS } from '../../functions/domain/durations.js';
import { formatCanvasBlock } from '../../functions/domain/notes/canvasBlocks.js';
import { DEFAULT_NOTEBOOK_ID } from '../../functions/domain/notes/collections.js';
import { encodeStroke } from '../../functions/domain/notes/strokes.js';
import { buildDocument, getDocumentReference } from '../../functions/src/sync/syncedWrites.js';

const NOTEBOOKS = [
  {
    name: ['Lisbon office', 'Oficina de Lisboa'],
    notes: [
      {
        title: ['Lease questions', 'Dudas del alquiler'],
        body: [
          'Break clause after year three. Compare with [[Pricing options]] and write up the [[Fit-out plan]].\n\n## To confirm\n\n- [x] Deposit of two months\n- [ ] Who pays for the fit-out',
          'Cláusula de salida tras el tercer año. Comparar con [[Opciones de precios]] y redactar el [[Plan de reforma]].\n\n## Por confirmar\n\n- [x] Fianza de dos meses\n- [ ] Quién paga la reforma',
        ],
        ageMinutes: 20,
        hasCanvas: true,
      },
      {
        title: ['Site visit', 'Visita al local'],
        body: [
          'Good light, noisy street. Remember to bring the [[Lease questions]] to the landlord on Thursday.',
          'Buena luz y calle ruidosa. Acordarse de llevar las [[Dudas del alquiler]] al propietario el jueves.',
        ],
        ageMinutes: 1500,
      },
      {
        title: ['Office move plan', 'Plan de mudanza'],
        body: [
          'Blocked until [[Lease questions#To confirm|the open points]] are answered.\n\n1. Sign the lease\n2. Order the desks\n3. Move in March',
          'Parado hasta aclarar [[Dudas del alquiler#Por confirmar|lo pendiente]].\n\n1. Firmar el contrato\n2. Pedir las mesas\n3. Mudarse en marzo',
        ],
        ageMinutes: 4400,
        isPinned: true,
      },
    ],
  },
  {
    name: ['Spring launch', 'Lanzamiento de primavera'],
    notes: [
      {
        title: ['Pricing options', 'Opciones de precios'],
        body: [
          'Three tiers, **billed yearly**.\n\n| Plan | Seats | Price |\n| --- | --- | --- |\n| Solo | 1 | €9 |\n| Team | 10 | €69 |\n| Company | 50 | €249 |\n\n> Customers asked for one invoice a year.\n\nThe discount code is `SPRING27`.',
          'Tres planes, con **pago anual**.\n\n| Plan | Puestos | Precio |\n| --- | --- | --- |\n| Solo | 1 | 9 € |\n| Equipo | 10 | 69 € |\n| Empresa | 50 | 249 € |\n\n> Los clientes piden una sola factura al año.\n\nEl código de descuento es `SPRING27`.',
        ],
        ageMinutes: 180,
      },
    ],
  },
  {
    id: DEFAULT_NOTEBOOK_ID,
    notes: [
      {
        title: ['Privacy checklist', 'Lista de privacidad'],
        body: [
          '- [x] Update the record of processing\n- [ ] Review the supplier contracts',
          '- [x] Actualizar el registro de tratamientos\n- [ ] Revisar los contratos de proveedores',
        ],
        ageMinutes: 9000,
      },
    ],
  },
];

const SAMPLES_PER_LINE = 8;

/** Samples the straight lines between `corners`, with the wobble of a hand. */
function traceLines(corners) {
  return corners.slice(1).flatMap(([endX, endY], cornerIndex) => {
    const [startX, startY] = corners[cornerIndex];
    return Array.from({ length: SAMPLES_PER_LINE + 1 }, (_, index) => [
      startX + ((endX - startX) * index) / SAMPLES_PER_LINE + Math.sin(index) * 0.7,
      startY + ((endY - startY) * index) / SAMPLES_PER_LINE + Math.cos(index) * 0.7,
    ]).flat();
  });
}

function buildFloorPlan() {
  const table = Array.from({ length: 26 }, (_, index) => [
    58 + 23 * Math.cos(index / 4),
    28 + 13 * Math.sin(index / 4),
  ]);
  // prettier-ignore
  const strokes = [
    ['black', traceLines([[0, 0], [240, 2], [242, 108], [1, 106], [0, 0]])],
    ['black', traceLines([[112, 1], [112, 56], [1, 55]])],
    ['black', traceLines([[175, 107], [176, 58], [241, 59]])],
    ['blue', table.flat()],
    ['orange', [64, 85, 100, 86, 130, 70, 153, 42]],
    ['orange', traceLines([[138, 44], [153, 42], [151, 57]])],
  ];
  return Object.fromEntries(
    strokes.map(([color, points], order) => [
      randomUUID(),
      encodeStroke({ tool: 'pen', color, width: 3, order, points }),
    ]),
  );
}

function seedNote({ context, account, addDocument, localize }, notebookId, note) {
  const { title, body, ageMinutes, hasCanvas, isPinned = false } = note;
  const noteId = randomUUID();
  const blocks = [localize(...body)];
  if (hasCanvas) {
    const canvasId = addDocument('canvases', { noteId, strokes: buildFloorPlan() });
    blocks.push(formatCanvasBlock(canvasId, localize('Drawing', 'Dibujo')));
  }
  const fields = { notebookId, title: localize(...title), bodyMd: blocks.join('\n\n'), isPinned };
  const editedAt = toInstant(context.clock.now() - ageMinutes * MINUTE_MS);
  return getDocumentReference(context, {
    uid: account.uid,
    collection: 'notes',
    documentId: noteId,
  }).set({ ...buildDocument(context, 'notes', fields), createdAt: editedAt, updatedAt: editedAt });
}

export function seedNotes(workspace) {
  const writes = NOTEBOOKS.flatMap(({ id, name, notes }, index) => {
    const createdAt = toInstant(workspace.context.clock.now() + index);
    const notebookId =
      id ?? workspace.addDocument('notebooks', { name: workspace.localize(...name), createdAt });
    return notes.map((note) => seedNote(workspace, notebookId, note));
  });
  return Promise.all(writes);
}
