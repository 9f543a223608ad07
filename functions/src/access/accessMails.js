/** Each template reads its subject at send time, and sends nothing once that no longer applies. */
import { INVITATION_LIFETIME_DAYS } from '../../domain/access/schemas.js';
import { getMemberByEmail } from '../members/getMember.js';

const INVITATION_TEXT = {
  en: ({ orgName, email }) => ({
    subject: `${orgName} has invited you to Pauta`,
    introduction: 'Pauta is a private place for your tasks, calendar, notes and meetings.',
    steps: `Open the app, enter ${email} and tap “Send code”. This invitation works for ${INVITATION_LIFETIME_DAYS} days.`,
    install: 'Get the app',
    conflict: `${email} already has a Pauta account in another organisation, and an address can belong to only one. Ask ${orgName} to invite a different address.`,
  }),
  es: ({ orgName, email }) => ({
    subject: `${orgName} te ha invitado a Pauta`,
    introduction:
      'Pauta es un lugar privado para tus tareas, tu calendario, tus notas y tus reuniones.',
    steps: `Abre la aplicación, escribe ${email} y pulsa «Enviar código». Esta invitación caduca en ${INVITATION_LIFETIME_DAYS} días.`,
    install: 'Descargar la aplicación',
    conflict: `${email} ya tiene una cuenta de Pauta en otra organización, y cada dirección solo puede estar en una. Pide a ${orgName} que invite a otra dirección.`,
  }),
};

const REQUEST_TEXT = {
  en: ({ name, orgName }) => ({
    subject: `${name} is asking to join ${orgName}`,
    steps: 'To approve or reject the request, open Pauta and go to More, then Admin.',
  }),
  es: ({ name, orgName }) => ({
    subject: `${name} solicita acceso a ${orgName}`,
    steps: 'Para aprobar o rechazar la solicitud, abre Pauta y ve a Más > Administración.',
  }),
};

const RESTORED_TEXT = {
  en: ({ orgName }) => ({
    subject: 'Your access to Pauta has been restored',
    paragraphs: [`You can sign in to ${orgName} again. Your work is as you left it.`],
  }),
  es: ({ orgName }) => ({
    subject: 'Vuelves a tener acceso a Pauta',
    paragraphs: [`Ya puedes volver a entrar en ${orgName}. Tu trabajo está como lo dejaste.`],
  }),
};

async function createInvitationMail(context, { to: email, parameters }) {
  const { db, appInstallUrl } = context;
  const invitation = (await db.doc(`invitations/${parameters.invitationId}`).get()).data();
  if (!invitation) return null;
  const orgName = (await db.doc(`orgs/${invitation.orgId}`).get()).get('name');
  const otherOrgMember = await getMemberByEmail(context, email);
  const { locale } = otherOrgMember ?? invitation;
  const text = INVITATION_TEXT[locale]({ orgName, email });
  if (otherOrgMember) return { locale, subject: text.subject, paragraphs: [text.conflict] };
  const link = appInstallUrl && { label: text.install, url: appInstallUrl };
  return { locale, subject: text.subject, paragraphs: [text.introduction, text.steps], link };
}

async function createAccessRequestMail(context, { to, parameters }) {
  const request = (await context.db.doc(`accessRequests/${parameters.requestId}`).get()).data();
  const admin = await getMemberByEmail(context, to);
  if (request?.status !== 'pending' || admin?.status !== 'active' || admin.role !== 'admin')
    return null;
  const { name, company, email, note } = request;
  const { subject, steps } = REQUEST_TEXT[admin.locale]({ name, orgName: admin.orgName });
  const paragraphs = [[name, company, email].join('\n'), note, steps].filter(Boolean);
  return { locale: admin.locale, subject, paragraphs };
}

async function createAccessRestoredMail(context, { to }) {
  const member = await getMemberByEmail(context, to);
  if (member?.status !== 'active') return null;
  return { locale: member.locale, ...RESTORED_TEXT[member.locale](member) };
}

export const ACCESS_MAIL_TEMPLATES = {
  invitation: createInvitationMail,
  accessRequest: createAccessRequestMail,
  accessRestored: createAccessRestoredMail,
};
