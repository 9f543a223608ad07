import { PasswordScreen } from './PasswordScreen';
import { SettingsScreen } from './SettingsScreen';

export const SETTINGS_ROUTES = { Settings: SettingsScreen, Password: PasswordScreen };
