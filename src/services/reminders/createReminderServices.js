import { createPushService } from './createPushService';

export const createReminderServices = () => ({ pushService: createPushService() });
