import { z } from 'zod';
import { newOrgSchema } from '../../domain/access/schemas.js';
import { idSchema } from '../../domain/fields.js';
import { inviteAddress, sendInvitation } from '../access/invitations.js';
import { getMemberByEmail } from '../members/getMember.js';

async function createOrg(context, { name, email, locale, domain: domains, default: isDefault }) {
  const orgs = context.db.collection('orgs');
  const reference = orgs.doc();
  await context.db.runTransaction(async (transaction) => {
    if (await getMemberByEmail(context, email, transaction))
      throw new Error(`${email} is already a member of an org`);
    const { docs: existingOrgs } = await transaction.get(orgs);
    for (const org of existingOrgs) {
      if (org.get('name') === name) throw new Error(`Org ${org.id} is already named "${name}"`);
      const claimedDomain = domains.find((domain) => org.get('domains')?.includes(domain));
      if (claimedDomain) throw new Error(`Org ${org.id} already claims ${claimedDomain}`);
    }

    const defaultOrg = existingOrgs.find((org) => org.get('isDefault'));
    if (defaultOrg && isDefault) transaction.update(defaultOrg.ref, { isDefault: false });
    transaction.create(reference, { name, domains, isDefault: isDefault || !defaultOrg });
    sendInvitation(context, transaction, { orgId: reference.id, email, locale, role: 'admin' });
  });
  return `Created org ${reference.id} and invited ${email} as its admin.`;
}

async function inviteAdmin(context, { org: orgId, email, locale }) {
  const org = await context.db.doc(`orgs/${orgId}`).get();
  if (!org.exists) throw new Error(`No org has the ID ${orgId}`);
  const addressStatus = await inviteAddress(context, { orgId, email, locale, role: 'admin' });
  if (addressStatus) throw new Error(`${email} is already ${addressStatus} in org ${orgId}`);
  return `Invited ${email} as an admin of ${org.get('name')}.`;
}

async function listOrgs({ db }) {
  const { docs } = await db.collection('orgs').orderBy('name').get();
  const formatOrg = (org) => {
    const { name, domains = [], isDefault } = org.data();
    return [org.id, name, domains.join(','), isDefault ? 'default' : ''].join('\t');
  };
  return docs.map(formatOrg).join('\n');
}

export const ORG_COMMANDS = {
  'create-org': {
    usage: '--name NAME --email ADDRESS --locale es|en [--domain DOMAIN]... [--default]',
    schema: newOrgSchema,
    run: createOrg,
  },
  'invite-admin': {
    usage: '--org ORG_ID --email ADDRESS --locale es|en',
    schema: newOrgSchema.pick({ email: true, locale: true }).extend({ org: idSchema }),
    run: inviteAdmin,
  },
  'list-orgs': { usage: '', schema: z.object({}), run: listOrgs },
};
