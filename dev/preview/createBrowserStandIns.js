import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserWebView } from './BrowserWebView';
import { createBrowserFileService } from './createBrowserFileService';
import { createIndexedDbStorage } from './createIndexedDbStorage';
import { createReminderStandIns } from './createReminderStandIns';
import { createScriptStandIns } from './createScriptStandIns';
import { createVoiceStandIns } from './createVoiceStandIns';

/** Makes text inputs grow with their content and show no focus ring, as on a phone. */
const PHONE_INPUT_CSS = 'textarea { field-sizing: content; } input, textarea { outline: none; }';

function subscribeToConnectivity(onChange) {
  const controller = new AbortController();
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => onChange(navigator.onLine), {
      signal: controller.signal,
    });
  }
  onChange(navigator.onLine);
  return () => controller.abort();
}

/** Replacements for the device services that do not work in a browser. */
export function createBrowserStandIns() {
  document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_INPUT_CSS}</style>`);
  return {
    storage: createIndexedDbStorage(),
    connectivity: { subscribe: subscribeToConnectivity },
    haptics: { playImpact() {}, playSuccess() {} },
    files: createBrowserFileService(),
    WebView: BrowserWebView,
    DateTimePicker: BrowserDateTimePicker,
    ...createScriptStandIns(),
    ...createVoiceStandIns(),
    ...createReminderStandIns(),
  };
}
