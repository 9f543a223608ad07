import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { WebView } from 'react-native-webview';
import { createFileService } from './createFileService';
import { createPushService } from './reminders/createPushService';
import { createScriptServices } from './scripts/createScriptServices';
import { createVoiceServices } from './voice/createVoiceServices';

/** The phone's services. A dev entry replaces those that its platform lacks. */
export function createDeviceServices() {
  // NetInfo's reachability check would contact a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    storage: AsyncStorage,
    clock: { now: Date.now },
    createId: randomUUID,
    connectivity: {
      subscribe: (onChange) =>
        NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
    },
    localization: {
      getLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
      getTimeZone: () => getCalendars()[0].timeZone,
    },
    haptics: { playImpact: () => impactAsync(), playSuccess: () => notificationAsync() },
    clipboard: { copyText: setStringAsync },
    files: createFileService(),
    pushService: createPushService(),
    DateTimePicker,
    WebView,
    ...createScriptServices(),
    ...createVoiceServices(),
  };
}
