import { hide as hideSplashScreen } from 'expo-splash-screen';
import { launchApp } from '../support/app/launchApp';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('../../src/navigation/RootNavigator', () => ({
  RootNavigator() {
    throw new Error('The first render failed');
  },
}));

test('an error in the first render replaces the splash screen with a retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});

  await launchApp().findByText('Retry');

  expect(hideSplashScreen).toHaveBeenCalled();
});
