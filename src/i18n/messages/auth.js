export const authMessages = {
  en: {
    auth: {
      headline: 'Your work,\nyours alone.',
      tagline: 'Tasks, calendar, notes and meetings in one private place.',
      promise: 'Content stored in Europe · No tracking · No ads',
      email: 'Work email',
      emailPlaceholder: 'name@company.com',
      sendCode: 'Send code',
      password: 'Password',
      signIn: 'Sign in',
      passwordTitle: 'Enter your password',
      forgotPassword: 'Forgot it? Sign in with a code',
      showPassword: 'Show password',
      hidePassword: 'Hide password',
      codeTitle: 'Check your email',
      codeMessage:
        'If %{email} has access to Pauta, we’ve sent it a code. It works for 10 minutes.',
      code: '6-digit code',
      sendAgain: 'Send again',
      sendAgainIn: 'Send again in %{time}',
      newPassword: 'New password',
      newPasswordHint:
        'Use at least %{count} characters. You can always sign in with an emailed code too.',
      passwordSaved: 'Password saved',
      confirmTitle: 'Confirm it’s you',
      confirmMessage: 'We sent a code to %{email}. It works for 10 minutes.',
      signOutReasons: {
        expired:
          'You’ve been signed out. Sign in again: any unsent changes are still on this phone.',
        revoked:
          'An admin has withdrawn your access. Any unsent changes stay on this phone in case it’s restored.',
        deleted: 'This account has been deleted.',
        invited: 'Use an emailed code the first time you sign in.',
        missing: 'This address doesn’t have access to Pauta.',
      },
    },
    errors: {
      invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
      invalid_credentials: 'The email or the password is wrong.',
      recent_sign_in_required: 'Confirm it’s you first.',
      weak_password: 'Choose a stronger password.',
    },
  },
  es: {
    auth: {
      headline: 'Tu trabajo,\nsolo tuyo.',
      tagline: 'Tareas, calendario, notas y reuniones en un único lugar privado.',
      promise: 'Contenido alojado en Europa\nSin rastreo · Sin anuncios',
      email: 'Correo de trabajo',
      emailPlaceholder: 'nombre@empresa.com',
      sendCode: 'Enviar código',
      password: 'Contraseña',
      signIn: 'Entrar',
      passwordTitle: 'Escribe tu contraseña',
      forgotPassword: '¿La has olvidado? Entra con un código',
      showPassword: 'Mostrar la contraseña',
      hidePassword: 'Ocultar la contraseña',
      codeTitle: 'Revisa tu correo',
      codeMessage:
        'Si %{email} tiene acceso a Pauta, le hemos enviado un código. Caduca en 10 minutos.',
      code: 'Código de 6 cifras',
      sendAgain: 'Volver a enviar',
      sendAgainIn: 'Volver a enviar en %{time}',
      newPassword: 'Nueva contraseña',
      newPasswordHint:
        'Usa al menos %{count} caracteres. También podrás entrar siempre con un código por correo.',
      passwordSaved: 'Contraseña guardada',
      confirmTitle: 'Confirma que eres tú',
      confirmMessage: 'Hemos enviado un código a %{email}. Caduca en 10 minutos.',
      signOutReasons: {
        expired:
          'Tu sesión se ha cerrado. Vuelve a entrar: los cambios sin enviar siguen en este móvil.',
        revoked:
          'Te han retirado el acceso. Los cambios sin enviar se quedan en este móvil por si lo recuperas.',
        deleted: 'Esta cuenta se ha eliminado.',
        invited: 'La primera vez, entra con un código por correo.',
        missing: 'Esta dirección no tiene acceso a Pauta.',
      },
    },
    errors: {
      invalid_code: 'El código no es correcto o ha caducado. Revísalo o pide otro.',
      invalid_credentials: 'El correo o la contraseña no son correctos.',
      recent_sign_in_required: 'Confirma primero que eres tú.',
      weak_password: 'Elige una contraseña más segura.',
    },
  },
};
