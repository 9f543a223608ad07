import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../../functions/domain/durations.js';
import { requestAccess } from '../../../functions/src/access/accessRequests.js';
import { inviteAddress } from '../../../functions/src/access/invitations.js';
import { getMember } from '../../../functions/src/members/getMember.js';
import { updateProfile } from '../../../functions/src/members/profileWrites.js';
import { buildUpdate } from '../../../functions/src/sync/syncedWrites.js';
import { createActiveMember } from '../../seed/createActiveMember.js';
import { FIRESTORE_URL_PATTERN } from '../openApp.js';

const COLLEAGUES = [
  { displayName: 'Jon Larrea', role: 'member' },
  { displayName: 'Eva Vidal', role: 'admin' },
  { displayName: 'María de los Ángeles Fernández-Villaverde de la Cuadra', role: 'member' },
  { displayName: 'Łukasz Nowak', role: 'member', status: 'revoked' },
];

/** Creates an org apart from the one that other scenes share, and signs in as its admin. */
async function signInToNewOrg({ context, account, signIn }) {
  const domain = `${randomUUID().slice(0, 4)}.example`;
  const org = { id: randomUUID(), name: 'Example Studio', domains: [domain] };
  async function addMember({ status = 'active', ...fields }) {
    const uid = randomUUID();
    const email = `${fields.displayName.split(' ').at(-1).toLowerCase()}@${domain}`;
    await createActiveMember(context, { ...account, timeZone: 'UTC', ...fields, uid, email, org });
    const batch = context.db.batch();
    updateProfile(context, batch, await getMember(context, uid), { status });
    await batch.commit();
    return email;
  }
  for (const colleague of COLLEAGUES) await addMember(colleague);
  await signIn(await addMember({ displayName: account.displayName }));
  return { orgId: org.id, domain };
}

async function addRequestsAndInvitations({ context, locale, localize }, { orgId, domain }) {
  const note = localize('I joined the Lisbon team this week.', 'Me incorporo al equipo de Lisboa.');
  const requests = [
    { name: 'Inés Soto', email: `ines@${domain}`, company: 'Example Studio', note },
    { name: 'Petr Dvořák', email: `petr@${domain}`, company: 'Example Legal', note: '' },
  ];
  for (const request of requests) await requestAccess(context, { data: { ...request, locale } });
  await inviteAddress(context, { orgId, locale, email: `nuria@${domain}` });
  const pastContext = { ...context, clock: { now: () => Date.now() - 31 * DAY_MS } };
  await inviteAddress(pastContext, { orgId, locale, email: `tomas@${domain}` });
}

export const SCENES = {
  admin: {
    workspace: 'signedOut',
    async run(app) {
      const { t, capture, closeSheet, fillField, findText, goBack, openTab, pressText } = app;
      const org = await signInToNewOrg(app);
      await openTab('more');
      await app.setOffline(true);
      await pressText(t('admin.title'));
      await capture('offline');
      await app.setOffline(false);
      await findText('Jon Larrea').waitFor();
      await capture('members');
      await pressText('Jon Larrea');
      await capture('member-menu');
      await pressText(t('admin.actions.revoke.label'));
      await capture('revoke');
      await closeSheet();
      await pressText(t('admin.tabs.requests'));
      await capture('no-requests');
      await addRequestsAndInvitations(app, org);
      await goBack();
      await capture('more');
      await pressText(t('admin.title'));
      await capture('requests');
      await pressText(`${t('admin.tabs.invitations')} 2`);
      await capture('invitations');
      await pressText(t('admin.invite'));
      await fillField(t('invite.addresses'), `ana@${org.domain}\nvidal@example`);
      await pressText(t('invite.send', { count: 1 }));
      await capture('invite-error');
      await fillField(t('invite.addresses'), `ana@${org.domain}\nvidal@${org.domain}`);
      await pressText(t('invite.send', { count: 2 }));
      await findText(t('invite.sentTitle', { count: 1 })).waitFor();
      await capture('invite-result');
    },
  },
  adminFailure: {
    workspace: 'signedOut',
    async run(app) {
      const { t, page, account, context, capture, findText, openTab, pressText } = app;
      // Renames the queried collection to one that no rule allows, so that the listener fails.
      await page.route(FIRESTORE_URL_PATTERN, (route) =>
        route.continue({
          postData: route.request().postData()?.replaceAll('%22members%22', '%22missing%22'),
        }),
      );
      await app.signIn(account.email);
      await openTab('more');
      await pressText(t('admin.title'));
      await findText(t('admin.failed.title')).waitFor();
      await capture('load');
      await context.db.doc(`users/${account.uid}`).update(buildUpdate(context, { role: 'member' }));
      await findText(t('admin.denied.title')).waitFor();
      await capture('denied');
    },
  },
  onboarding: {
    workspace: 'empty',
    async run({ t, account, context, capture, fillField, findText, pressText }) {
      const profileReference = context.db.doc(`users/${account.uid}`);
      await profileReference.update(buildUpdate(context, { displayName: null }));
      await findText(t('onboarding.start')).waitFor();
      await capture('usual');
      await fillField(t('onboarding.password'), 'short');
      await pressText(t('onboarding.start'));
      await capture('invalid');
    },
  },
};
