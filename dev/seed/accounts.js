export const TEST_PASSWORD = 'pauta-local-password';

export const TEST_ORG = { id: 'example-studio', name: 'Example Studio', isDefault: true };

export const TEST_ACCOUNTS = {
  marta: {
    uid: 'marta',
    email: 'marta@example.com',
    displayName: 'Marta Ruiz',
    role: 'admin',
    locale: 'en',
    description: 'admin, with a workspace in English',
  },
  jon: {
    uid: 'jon',
    email: 'jon@example.com',
    displayName: 'Jon Larrea',
    role: 'member',
    locale: 'es',
    description: 'member, with a workspace in Spanish',
  },
  eva: {
    uid: 'eva',
    email: 'eva@example.com',
    displayName: 'Eva Vidal',
    role: 'member',
    locale: 'en',
    description: 'member, empty account',
  },
};
