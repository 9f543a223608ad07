import { DeleteAccountScreen } from './DeleteAccountScreen';
import { PrivacyScreen } from './PrivacyScreen';

export const DATA_RIGHTS_ROUTES = { DeleteAccount: DeleteAccountScreen, Privacy: PrivacyScreen };
