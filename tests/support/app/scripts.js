import { launchSignedIn, server } from './launchApp';

export const TWO_SLIDES = `# Why Lisbon\n\n${'We compared four cities. '.repeat(70)}\n\n---\n\n# Budget\n\nIt is small.`;

/** Opens the list of a new member, who has a script `Pitch` when `fields` is given. */
export async function openScripts(fields) {
  const member = await server.createMember();
  if (fields) await server.addDocument(member, 'scripts', { title: 'Pitch', ...fields });
  const app = await launchSignedIn(member);
  await app.openTab('More');
  await app.pressText('Scripts');
  await app.findByText(fields ? 'Pitch' : 'Write it, then present it');
  return { app, listScripts: () => server.listDocuments(`users/${member.uid}/scripts`) };
}
