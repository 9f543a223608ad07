import { createFakePushService } from '../createFakePushService';

/** `localStorage.pushPermission = 'denied'` previews a member who refuses notifications. */
export function createReminderStandIns() {
  return { pushService: createFakePushService({ permissionAnswer: localStorage.pushPermission }) };
}
