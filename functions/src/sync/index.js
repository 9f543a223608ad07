import { z } from 'zod';

export const syncFeature = {
  callables: {
    getServerTime: {
      access: 'active',
      schema: z.null(),
      handle: ({ clock }) => ({ now: clock.now() }),
    },
  },
};
