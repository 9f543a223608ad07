import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserWebView } from './BrowserWebView';
import { createBrowserFileService } from './createBrowserFileService';
import { createIndexedDbStorage } from './createIndexedDbStorage';
import { createReminderStandIns } from './createReminderStandIns';
import { createScriptStandIns } from './createScriptStandIns';
import { createVoiceStandIns } from './createVoiceStandIns';

/**
 * As on a phone, text inputs grow with their content and show no focus ring, and a covered screen
 * keeps its layout. Without layout, its lists would render every row.
 */
const PHONE_CSS = `
  textarea { field-sizing: content; }
  input, textarea { outline: none; }
  div[style*='display: none'] { display: flex !important; content-visibility: hidden; }
`;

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
  document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_CSS}</style>`);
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
