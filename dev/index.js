/** The dev entry: the same app as index.js, on the local stack, with stand-ins in the browser preview. */
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { App } from '../App';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { createServices } from '../src/services/createServices';
import { connectToEmulators } from './connectToEmulators';
import { createBrowserStandIns } from './preview/createBrowserStandIns';
import { getPorts } from './settings';
import { withMediaHost } from './withMediaHost';

const ANDROID_EMULATOR_HOST = '10.0.2.2';

const isBrowser = Platform.OS === 'web';

// The stack runs on the computer that served this bundle.
const [serverHost, serverPort] = (
  isBrowser ? window.location.host : Constants.expoConfig.hostUri
).split(':');
const isLoopback = ['localhost', '127.0.0.1'].includes(serverHost);
const loopbackHost = Platform.OS === 'android' ? ANDROID_EMULATOR_HOST : '127.0.0.1';
const host = isLoopback ? loopbackHost : serverHost;

const device = withMediaHost(
  { ...createDeviceServices(), ...(isBrowser && createBrowserStandIns()) },
  host,
);
const firebase = connectToEmulators({
  host,
  ports: getPorts(serverPort),
  persistence: isBrowser ? browserLocalPersistence : getReactNativePersistence(device.storage),
});
const services = createServices({ firebase, device });

registerRootComponent(() => <App services={services} />);
