import { randomUUID } from 'node:crypto';
import { render } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { View } from 'react-native';
import { App } from '../../../App';
import { connectToEmulators } from '../../../dev/connectToEmulators';
import { createFakePushService } from '../../../dev/createFakePushService';
import { TEST_PASSWORD } from '../../../dev/seed/accounts';
import { createServices } from '../../../src/services/createServices';
import { createTestDevice } from '../createTestDevice';
import { PORTS } from '../emulators';
import { createActions } from './createActions';
import { createVoiceFakes } from './createVoiceFakes';

export const server = globalThis.liveServer;

const runningApps = new Set();
afterEach(() => Promise.all([...runningApps].map((app) => app.kill())));

const TestDateTimePicker = (props) => <View testID="date-time-picker" {...props} />;
const TestWebView = (props) => <View testID="web-view" {...props} />;

export function createPhone(overrides) {
  return createTestDevice({
    appName: randomUUID(),
    clipboard: { copyText: jest.fn() },
    files: { pickFile: jest.fn(), shareFile: jest.fn(), sharePdf: jest.fn() },
    DateTimePicker: TestDateTimePicker,
    WebView: TestWebView,
    pushService: createFakePushService(),
    display: { startPresenting: jest.fn(), stopPresenting: jest.fn() },
    ...createVoiceFakes(),
    ...overrides,
  });
}

/** Renders the whole app on `device`. Returns Testing Library's queries, `createActions` and `kill`. */
export function launchApp(device = createPhone()) {
  const persistence = getReactNativePersistence(device.storage);
  const firebase = connectToEmulators({
    host: '127.0.0.1',
    ports: PORTS,
    persistence,
    appName: device.appName,
  });
  const view = render(<App services={createServices({ firebase, device })} />);
  const app = {
    ...view,
    ...createActions(view),
    device,
    async kill() {
      runningApps.delete(app);
      view.unmount();
      await deleteApp(firebase.app);
    },
    async restart() {
      await app.kill();
      return launchApp(device);
    },
  };
  runningApps.add(app);
  return app;
}

/** Submits the password of `member` from the Welcome screen, in English. */
export async function submitPassword(app, member) {
  await app.fillField('Work email', member.email);
  await app.pressText('Password');
  await app.findByText('Enter your password');
  await app.fillField('Password', TEST_PASSWORD);
  await app.pressText('Sign in');
}

/** Launches the app and signs `member` in by password, through the screens. */
export async function launchSignedIn(member, device) {
  const app = launchApp(device);
  await submitPassword(app, member);
  await app.findByText(member.locale === 'es' ? 'Más' : 'More');
  return app;
}
