import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { accessSlice } from './access/accessSlice';
import { deviceSlice } from './device/deviceSlice';
import { documentsReducer } from './documents/documentsReducer';
import { remindersSlice } from './reminders/remindersSlice';
import { sessionClosed, sessionSlice } from './session/sessionSlice';
import { syncSlice } from './sync/syncSlice';
import { toastsSlice } from './toasts/toastsSlice';
import { voiceSlice } from './voice/voiceSlice';

const combinedReducer = combineSlices(
  deviceSlice,
  sessionSlice,
  syncSlice,
  voiceSlice,
  remindersSlice,
  accessSlice,
  toastsSlice,
  {
    documents: documentsReducer,
  },
);

/** Signing out resets every slice that holds the member's data. */
function rootReducer(state, action) {
  const keptState = sessionClosed.match(action)
    ? { device: state.device, session: state.session }
    : state;
  return combinedReducer(keptState, action);
}

export function createStore(services) {
  return configureStore({
    reducer: rootReducer,
    // Both checks walk the whole state on each action, and the document tables are Maps.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
