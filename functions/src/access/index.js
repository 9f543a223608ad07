import { copyDisplayName } from '../members/directory.js';

export const accessFeature = {
  triggers: {
    updateDirectory: {
      event: 'written',
      document: 'users/{uid}',
      async handle(context, { params, data: { before, after } }) {
        if (!before.exists || before.get('displayName') === after.get('displayName')) return;
        await copyDisplayName(context, params.uid);
      },
    },
  },
};
