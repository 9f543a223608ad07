import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { getReactNativePersistence } from 'firebase/auth';
import { App } from './App';
import { createDeviceServices } from './src/services/createDeviceServices';
import { createFirebase } from './src/services/createFirebase';
import { createServices } from './src/services/createServices';
import { readFirebaseOptions } from './src/services/readFirebaseOptions';

const device = createDeviceServices();
const firebase = createFirebase({
  options: readFirebaseOptions(),
  persistence: getReactNativePersistence(device.storage),
});
const services = createServices({ firebase, device });

preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
