import { adminMessages } from './accessAdmin.js';

export const accessMessages = {
  en: {
    admin: adminMessages.en,
    requestAccess: {
      title: 'Request access',
      message: 'Pauta is by invitation. Tell us who you are and an admin will review your request.',
      company: 'Company',
      note: 'Note (optional)',
      send: 'Send request',
      sentTitle: 'Request sent',
      sentMessage: 'If an admin approves it, we’ll send an invitation to %{email}.',
    },
    onboarding: {
      title: 'Welcome to %{orgName}',
      message: 'You’ve joined as %{email}. Your work here is private, even from admins.',
      nameHint: 'Colleagues see it in meetings and on minutes.',
      password: 'Password (optional)',
      start: 'Get started',
      passwordNotSaved: 'Your password wasn’t saved. Set it in Settings.',
    },
    invite: {
      addresses: 'Email addresses',
      hint: 'Type one, or paste a list from an email or a spreadsheet.',
      language: 'Language of the invitation',
      invalidEntry: '“%{entry}” isn’t an email address.',
      tooMany: 'Invite up to %{count} people at a time.',
      send: { one: 'Send invitation', other: 'Send %{count} invitations' },
      sentTitle: {
        zero: 'No invitations sent',
        one: 'Invitation sent',
        other: '%{count} invitations sent',
      },
      sentMessage: 'An invitation works for %{count} days. You can resend or withdraw it.',
      nothingSentMessage: 'There was nobody new to invite.',
      skipped: {
        active: 'Already a member',
        invited: 'Already invited',
        revoked: 'Access revoked. Restore it in Members.',
      },
    },
    errors: {
      last_admin: 'Your organisation needs an admin. Make someone else an admin first.',
      already_handled: 'This has already been dealt with.',
      address_revoked:
        'This address’s access was revoked. To let them back in, restore it in Members.',
      requests_closed: 'Requests aren’t open yet. Ask your organisation for an invitation.',
    },
  },
  es: {
    admin: adminMessages.es,
    requestAccess: {
      title: 'Solicitar acceso',
      message:
        'A Pauta se entra por invitación. Dinos quién eres y un administrador revisará tu solicitud.',
      company: 'Empresa',
      note: 'Nota (opcional)',
      send: 'Enviar solicitud',
      sentTitle: 'Solicitud enviada',
      sentMessage: 'Si un administrador la aprueba, enviaremos una invitación a %{email}.',
    },
    onboarding: {
      title: 'Te damos la bienvenida a %{orgName}',
      message:
        'Has entrado como %{email}. Tu trabajo es privado, también para los administradores.',
      nameHint: 'Tu equipo lo verá en las reuniones y en las actas.',
      password: 'Contraseña (opcional)',
      start: 'Empezar',
      passwordNotSaved: 'La contraseña no se ha guardado. Créala en Ajustes.',
    },
    invite: {
      addresses: 'Direcciones de correo',
      hint: 'Escribe una o pega una lista de un correo o de una hoja de cálculo.',
      language: 'Idioma de la invitación',
      invalidEntry: '«%{entry}» no es una dirección de correo.',
      tooMany: 'Puedes invitar a %{count} personas a la vez como máximo.',
      send: { one: 'Enviar invitación', other: 'Enviar %{count} invitaciones' },
      sentTitle: {
        zero: 'No se ha enviado ninguna invitación',
        one: 'Invitación enviada',
        other: '%{count} invitaciones enviadas',
      },
      sentMessage: 'Cada invitación caduca en %{count} días. Puedes reenviarla o retirarla.',
      nothingSentMessage: 'No había nadie nuevo a quien invitar.',
      skipped: {
        active: 'Ya es miembro',
        invited: 'Ya tiene una invitación',
        revoked: 'Sin acceso. Devuélveselo en Miembros.',
      },
    },
    errors: {
      last_admin: 'Tu organización necesita un administrador. Nombra antes a otra persona.',
      already_handled: 'Esto ya se ha resuelto.',
      address_revoked: 'A esta dirección se le retiró el acceso. Puedes devolvérselo en Miembros.',
      requests_closed: 'Todavía no se admiten solicitudes. Pide una invitación a tu organización.',
    },
  },
};
