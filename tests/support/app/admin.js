import { randomUUID } from 'node:crypto';
import { fireEvent } from '@testing-library/react-native';
import { launchSignedIn, server } from './launchApp';

/** Creates an org that claims a unique `domain`, and its `admin`. */
export async function createOrg() {
  const domain = `${randomUUID()}.example`;
  const org = { id: randomUUID(), name: 'Example Legal', domains: [domain] };
  const admin = await server.createMember({ org, role: 'admin', displayName: 'Nuria Campos' });
  return { admin, org, domain };
}

/** Opens the Admin screen. Testing Library sends events only to the app that was launched last. */
export async function launchAdmin(admin) {
  const app = await launchSignedIn(admin);
  await app.openTab('More');
  await app.pressText('Admin');
  await app.findByText(/^Members \d/);
  return app;
}

/** Opens the menu of the row `rowTitle`, chooses `actionLabel` and confirms it. */
export async function runAdminAction(app, rowTitle, actionLabel) {
  await app.pressText(rowTitle);
  fireEvent.press(await app.findByRole('menuitem', { name: new RegExp(actionLabel) }));
  fireEvent.press(await app.findByRole('button', { name: actionLabel }));
}
