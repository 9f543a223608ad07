import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { runOperatorCommand } from '../../functions/src/operator/runOperatorCommand.js';
import { setUpOrg } from '../support/access.js';
import { WORKER_PROJECT_ID } from '../support/emulators.js';
import { setUpServer } from '../support/server.js';

const server = setUpServer();
const fixture = setUpOrg(server);

const toArguments = (commandLine) => [...commandLine.split(' '), '--project', WORKER_PROJECT_ID];
const runCommand = (commandLine) =>
  runOperatorCommand(toArguments(commandLine), () => server.context);
const CREATE_ORG = 'create-org --name Legal --email petr@legal.example --locale en';

async function listDefaultOrgNames() {
  const orgs = await fixture.listDocuments('orgs');
  return orgs.filter(({ isDefault }) => isDefault).map(({ name }) => name);
}

test('the command line creates an org whose invited admin can sign in', async () => {
  const commandArguments = ['functions/operator.js', ...toArguments(CREATE_ORG)];
  await promisify(execFile)(process.execPath, commandArguments, { env: process.env });

  const uid = await fixture.signInByCode('petr@legal.example');

  expect(await fixture.readDocument(`users/${uid}`)).toMatchObject({
    orgName: 'Legal',
    role: 'admin',
  });
});

test('the first org becomes the default', async () => {
  await server.context.db.doc('orgs/studio').delete();
  await runCommand(CREATE_ORG);

  expect(await listDefaultOrgNames()).toEqual(['Legal']);
});

test.each([
  [CREATE_ORG, 'Example Studio'],
  [`${CREATE_ORG} --default`, 'Legal'],
])('after "%s" the default org is %s', async (commandLine, orgName) => {
  await runCommand(commandLine);

  expect(await listDefaultOrgNames()).toEqual([orgName]);
});

test('repeating create-org makes no second org', async () => {
  await runCommand(CREATE_ORG);

  await expect(runCommand(CREATE_ORG)).rejects.toThrow('already named "Legal"');
});

test.each([
  [`${CREATE_ORG} --domain EXAMPLE.com`, 'already claims example.com'],
  [`${CREATE_ORG} --domain @legal.example`, 'domain'],
  ['invite-admin --org unknown --email a@example.com --locale en', 'No org has the ID unknown'],
  ['unknown-command', 'Usage'],
])('"%s" is refused', async (commandLine, message) => {
  await expect(runCommand(commandLine)).rejects.toThrow(message);
});

test('invite-admin invites an admin to an existing org', async () => {
  await runCommand('invite-admin --org studio --email ines@example.com --locale es');

  expect(await fixture.listDocuments('invitations')).toMatchObject([
    { orgId: 'studio', email: 'ines@example.com', role: 'admin' },
  ]);
});

test('list-orgs prints the ID, name and domains', async () => {
  expect(await runCommand('list-orgs')).toBe('studio\tExample Studio\texample.com\tdefault');
});
