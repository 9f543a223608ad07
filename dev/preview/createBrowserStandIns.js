import { BrowserWebView } from './BrowserWebView';
import { createBrowserFileService } from './createBrowserFileService';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createIndexedDbStorage } from './createIndexedDbStorage';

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
  };
}
