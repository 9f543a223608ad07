export const adminMessages = {
  en: {
    title: 'Admin',
    badge: 'Admin',
    revoked: 'Revoked',
    expired: 'Expired',
    sentAt: 'Sent: %{date}',
    invite: 'Invite by email',
    search: 'Find a member',
    noMatch: 'No member has that name or address.',
    requestCount: { one: '1 request', other: '%{count} requests' },
    tabs: { members: 'Members', invitations: 'Invitations', requests: 'Requests' },
    noInvitations: {
      title: 'No pending invitations',
      message: 'People you invite stay here until they first sign in.',
    },
    noRequests: {
      title: 'No requests',
      message: 'We’ll email you when someone asks for access.',
    },
    offline: {
      title: 'Admin needs a connection',
      message: 'This list will load when you’re back online.',
    },
    failed: { title: 'The list didn’t load', message: 'Pauta’s server didn’t send it. Try again.' },
    denied: {
      title: 'For admins only',
      message: 'You’re no longer an admin of your organisation.',
    },
    actions: {
      promote: {
        label: 'Make admin',
        title: 'Make %{name} an admin?',
        message: 'Admins invite people and control who has access. They can’t read anyone’s work.',
        done: '%{name} is now an admin',
      },
      demote: {
        label: 'Remove as admin',
        title: 'Remove %{name} as an admin?',
        message: 'The account and its work stay. Only the Admin screen goes.',
        done: '%{name} is no longer an admin',
      },
      revoke: {
        label: 'Revoke access',
        title: 'Revoke access for %{name}?',
        message:
          'They’re signed out everywhere at once. Their work is kept, and you can restore their access later.',
        done: 'Access revoked for %{name}',
      },
      restore: {
        label: 'Restore access',
        title: 'Restore access for %{name}?',
        message: 'We’ll email them, and they’ll get back their role and their work.',
        done: 'Access restored for %{name}',
      },
      resend: {
        label: 'Resend invitation',
        title: 'Resend the invitation?',
        message: 'We’ll email %{name} again and renew the invitation.',
        done: 'Invitation resent to %{name}',
      },
      withdraw: {
        label: 'Withdraw invitation',
        title: 'Withdraw the invitation?',
        message: '%{name} won’t be able to sign in.',
        done: 'Invitation withdrawn',
      },
      approve: { label: 'Approve', done: 'Invitation sent to %{name}' },
      reject: {
        label: 'Reject',
        title: 'Reject the request from %{name}?',
        message: 'They won’t be told. You can still invite them later.',
        done: 'Request rejected',
      },
    },
  },
  es: {
    title: 'Administración',
    badge: 'Admin.',
    revoked: 'Sin acceso',
    expired: 'Caducada',
    sentAt: 'Enviada: %{date}',
    invite: 'Invitar por correo',
    search: 'Buscar a un miembro',
    noMatch: 'Ningún miembro tiene ese nombre o esa dirección.',
    requestCount: { one: '1 solicitud', other: '%{count} solicitudes' },
    tabs: { members: 'Miembros', invitations: 'Invitaciones', requests: 'Solicitudes' },
    noInvitations: {
      title: 'No hay invitaciones pendientes',
      message: 'Las personas a las que invites aparecerán aquí hasta que entren por primera vez.',
    },
    noRequests: {
      title: 'No hay solicitudes',
      message: 'Te avisaremos por correo cuando alguien pida acceso.',
    },
    offline: {
      title: 'Necesitas conexión',
      message: 'La lista se cargará cuando vuelvas a conectarte.',
    },
    failed: {
      title: 'La lista no se ha cargado',
      message: 'El servidor de Pauta no la ha enviado. Inténtalo de nuevo.',
    },
    denied: { title: 'Solo para administradores', message: 'Ya no administras tu organización.' },
    actions: {
      promote: {
        label: 'Dar permisos de administración',
        title: '¿Dar permisos de administración a %{name}?',
        message: 'Podrá invitar y decidir quién tiene acceso, pero no leer el trabajo de nadie.',
        done: '%{name} ya puede administrar',
      },
      demote: {
        label: 'Quitar permisos de administración',
        title: '¿Quitar los permisos de administración a %{name}?',
        message: 'La cuenta y su trabajo se conservan. Solo desaparece la pantalla Administración.',
        done: '%{name} ya no puede administrar',
      },
      revoke: {
        label: 'Retirar el acceso',
        title: '¿Retirar el acceso a %{name}?',
        message:
          'Su sesión se cerrará al momento en todos sus dispositivos. Su trabajo se conserva y podrás devolverle el acceso.',
        done: 'Has retirado el acceso a %{name}',
      },
      restore: {
        label: 'Devolver el acceso',
        title: '¿Devolver el acceso a %{name}?',
        message: 'Le avisaremos por correo y recuperará sus permisos y su trabajo.',
        done: 'Has devuelto el acceso a %{name}',
      },
      resend: {
        label: 'Reenviar la invitación',
        title: '¿Reenviar la invitación?',
        message: 'Volveremos a escribir a %{name} y renovaremos la invitación.',
        done: 'Invitación reenviada a %{name}',
      },
      withdraw: {
        label: 'Retirar la invitación',
        title: '¿Retirar la invitación?',
        message: '%{name} no podrá entrar.',
        done: 'Invitación retirada',
      },
      approve: { label: 'Aprobar', done: 'Invitación enviada a %{name}' },
      reject: {
        label: 'Rechazar',
        title: '¿Rechazar la solicitud de %{name}?',
        message: 'No recibirá ningún aviso. Podrás enviarle una invitación más adelante.',
        done: 'Solicitud rechazada',
      },
    },
  },
};
