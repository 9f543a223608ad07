import { RequestAccessScreen } from '../access/RequestAccessScreen';
import { CodeSignInScreen } from './CodeSignInScreen';
import { PasswordSignInScreen } from './PasswordSignInScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const AUTH_ROUTES = {
  Welcome: WelcomeScreen,
  CodeSignIn: CodeSignInScreen,
  PasswordSignIn: PasswordSignInScreen,
  RequestAccess: RequestAccessScreen,
};
