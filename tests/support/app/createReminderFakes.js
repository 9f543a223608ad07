import { createFakePushService } from '../../../dev/createFakePushService';

export const createReminderFakes = () => ({ pushService: createFakePushService() });
