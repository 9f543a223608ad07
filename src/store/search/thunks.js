import { selectEntryLists } from './searchEntries';

/**
 * Folds the documents that changed, after `delayMs` and in tasks of about `sliceMs`, then calls
 * `onReady(state)`. Returns a function that cancels it.
 */
export const prepareSearch =
  ({ delayMs = 0, sliceMs, onReady }) =>
  (dispatch, getState, { clock }) => {
    let timer = setTimeout(runSlice, delayMs);
    function runSlice() {
      const deadline = clock.now() + sliceMs;
      if (selectEntryLists(getState(), () => clock.now() >= deadline)) onReady?.(getState());
      else timer = setTimeout(runSlice);
    }
    return () => clearTimeout(timer);
  };
