import {
  accessRequestSchema,
  invitationKeySchema,
  inviteMembersSchema,
  memberUpdateSchema,
  requestDecisionSchema,
} from '../../domain/access/schemas.js';
import { DAY_MS, HOUR_MS } from '../../domain/durations.js';
import { copyDisplayName } from '../members/directory.js';
import { CONFIGURATION_CHECK_TRIGGER } from '../operator/configurationCheck.js';
import { ACCESS_MAIL_TEMPLATES } from './accessMails.js';
import { decideAccessRequest, requestAccess } from './accessRequests.js';
import { inviteMembers, resendInvitation, withdrawInvitation } from './invitations.js';
import { updateMember } from './updateMember.js';

export const accessFeature = {
  callables: {
    requestAccess: {
      access: 'public',
      schema: accessRequestSchema,
      rateLimits: [
        { maxCount: 10, windowMs: HOUR_MS },
        { maxCount: 3, windowMs: DAY_MS, getKey: ({ email }) => email },
        // Bounds the mail that admins receive, however many callers there are.
        { maxCount: 500, windowMs: DAY_MS, getKey: () => 'deployment' },
      ],
      handle: requestAccess,
    },
    decideAccessRequest: {
      access: 'admin',
      schema: requestDecisionSchema,
      handle: decideAccessRequest,
    },
    inviteMembers: {
      access: 'admin',
      schema: inviteMembersSchema,
      rateLimits: [{ maxCount: 30, windowMs: HOUR_MS }],
      handle: inviteMembers,
    },
    resendInvitation: {
      access: 'admin',
      schema: invitationKeySchema,
      rateLimits: [
        { maxCount: 120, windowMs: HOUR_MS },
        { maxCount: 3, windowMs: DAY_MS, getKey: ({ invitationId }) => invitationId },
      ],
      handle: resendInvitation,
    },
    withdrawInvitation: {
      access: 'admin',
      schema: invitationKeySchema,
      handle: withdrawInvitation,
    },
    updateMember: { access: 'admin', schema: memberUpdateSchema, handle: updateMember },
  },
  triggers: {
    checkConfiguration: CONFIGURATION_CHECK_TRIGGER,
    updateDirectory: {
      event: 'written',
      document: 'users/{uid}',
      async handle(context, { params, data: { before, after } }) {
        if (!before.exists || before.get('displayName') === after.get('displayName')) return;
        await copyDisplayName(context, params.uid);
      },
    },
  },
  mailTemplates: ACCESS_MAIL_TEMPLATES,
};
