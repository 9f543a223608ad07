import { readCommand } from './readCommand.js';
import { resolveProject } from './resolveProject.js';

const OPTIONS = { now: '2027-01-13T08:00:00.000Z', timeZone: 'Europe/Madrid', locale: 'en' };
const PROJECTS = Object.entries({
  office: 'Office',
  move: 'Office move',
  audit: 'Auditoría',
  legal: 'Legal',
  firstWeb: 'Web',
  secondWeb: 'web',
  emoji: '🚀',
}).map(([id, name]) => ({ id, name }));

test.each([
  ['Create task call movers in Office move', 'move', 'Call movers'],
  ['Create task call movers in office move tomorrow !high', 'move', 'Call movers'],
  ['Create a task in Office move: call movers', 'move', 'Call movers'],
  ['Create a task in the Office move project to call movers', 'move', 'Call movers'],
  ['Create a task for project Legal: read the NDA', 'legal', 'Read the NDA'],
  ['Add task call movers to Office move', 'move', 'Call movers'],
  ['Add buy boxes to the Office move project', 'move', 'Buy boxes'],
  ['crea tarea pedir facturas en auditoria', 'audit', 'Pedir facturas'],
  ['Crea una tarea en el proyecto Auditoría para pedir facturas', 'audit', 'Pedir facturas'],
  ['Crea una tarea para el proyecto Auditoría: pedir facturas', 'audit', 'Pedir facturas'],
  ['Añade pedir facturas al proyecto Auditoría', 'audit', 'Pedir facturas'],
  ['Create a task in Legal', 'legal', ''],
  ['Create task book a hotel in Lisbon', 'inbox', 'Book a hotel in Lisbon'],
  ['Create task send the NDA to Legal', 'inbox', 'Send the NDA to Legal'],
  ['Create task close the Legal project', 'inbox', 'Close the Legal project'],
  [
    'Create task water the plants in the office kitchen',
    'inbox',
    'Water the plants in the office kitchen',
  ],
  ['Create task fix the logo in Web', 'inbox', 'Fix the logo in Web'],
  ['Create task check in', 'inbox', 'Check in'],
])('"%s" goes to %s as "%s"', (command, projectId, title) => {
  const { fields } = readCommand(command, OPTIONS);
  expect(resolveProject({ command, title: fields.title }, PROJECTS)).toEqual({ projectId, title });
});
