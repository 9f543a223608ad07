import { randomUUID } from 'node:crypto';
import { createActiveMember } from '../../dev/seed/createActiveMember.js';

/** Creates an active member with a unique address, in an org of their own unless `org` is given. */
export async function createMember(context, overrides = {}) {
  const uid = randomUUID();
  const member = {
    uid,
    email: `${uid}@example.com`,
    org: { id: randomUUID(), name: 'Example Studio' },
    displayName: 'Marta Ruiz',
    role: 'member',
    locale: 'en',
    timeZone: 'Europe/Madrid',
    ...overrides,
  };
  await createActiveMember(context, member);
  return member;
}
