import { AdminScreen } from './AdminScreen';
import { InviteScreen } from './InviteScreen';

export const ACCESS_ROUTES = { Admin: AdminScreen, Invite: InviteScreen };
