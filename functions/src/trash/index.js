import { deleteDependents } from './deleteDependents.js';
import { purgeTrash } from './purgeTrash.js';

export const trashFeature = {
  triggers: {
    deleteDependents: {
      event: 'written',
      document: 'users/{uid}/tombstones/{tombstoneId}',
      options: { timeoutSeconds: 540 },
      async handle(context, { params, data }) {
        if (!data.after.exists) return;
        const { collection, documentId } = data.after.data();
        await deleteDependents(context, { uid: params.uid, collection, documentId });
      },
    },
  },
  jobs: { purgeTrash: { intervalMinutes: 360, options: { timeoutSeconds: 540 }, run: purgeTrash } },
};
