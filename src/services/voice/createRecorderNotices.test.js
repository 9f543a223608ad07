import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import { createRecorderNotices } from './createRecorderNotices';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const PRESS = { id: 'recorder-ended', data: { meetingId: null, endedAtMs: 1_800_000_000_000 } };

const notices = createRecorderNotices();
const onPress = jest.fn();

function buildResponse() {
  notices.schedule(PRESS);
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  return { notification: { request } };
}

const sendResponse = (response) =>
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

function changeAppState(appState) {
  AppState.currentState = appState;
  AppState.addEventListener.mock.lastCall[1](appState);
}

beforeEach(() => {
  jest.resetAllMocks();
  AppState.currentState = 'active';
});

test('the press that launched the app is delivered with its data, and cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse());
  notices.subscribe(onPress);

  expect(onPress.mock.calls).toEqual([[PRESS]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a press waits for the foreground, and is delivered once', () => {
  AppState.currentState = 'background';
  notices.subscribe(onPress);
  sendResponse(buildResponse());
  changeAppState('inactive');
  expect(onPress).not.toHaveBeenCalled();

  ['active', 'background', 'active'].forEach(changeAppState);

  expect(onPress.mock.calls).toEqual([[PRESS]]);
});

test('a press on a reminder is left to the reminders', () => {
  notices.subscribe(onPress);
  sendResponse({ notification: { request: { content: { data: { reminderJson: '{}' } } } } });

  expect(onPress).not.toHaveBeenCalled();
  expect(Notifications.clearLastNotificationResponse).not.toHaveBeenCalled();
});
