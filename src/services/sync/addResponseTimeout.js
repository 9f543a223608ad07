/**
 * Returns `remote` with reads that fail after `timeoutMs` with no response from the server. The SDK
 * waits indefinitely on a stream that is open and delivers nothing.
 */
export function addResponseTimeout(remote, timeoutMs) {
  const startTimer = (onError) =>
    setTimeout(
      () => onError(new Error(`No response from Firestore in ${timeoutMs} ms`)),
      timeoutMs,
    );

  function limitFetch(fetching) {
    return new Promise((resolve, reject) => {
      const timer = startTimer(reject);
      fetching.then(resolve, reject).finally(() => clearTimeout(timer));
    });
  }

  /** The timer runs whenever the listener's latest event is not current. */
  function limitListener(listen, onEvent, onError) {
    let timer = startTimer(onError);
    const unsubscribe = listen((event) => {
      clearTimeout(timer);
      if (!event.isCurrent) timer = startTimer(onError);
      onEvent(event);
    }, onError);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }

  return {
    ...remote,
    fetchHomeDocuments: (source) => limitFetch(remote.fetchHomeDocuments(source)),
    fetchPage: (source, pageToken) => limitFetch(remote.fetchPage(source, pageToken)),
    listenToProfile: (onProfile, onError) =>
      limitListener(remote.listenToProfile, onProfile, onError),
    listenToChanges: (source, onChanges, onError) =>
      limitListener(
        (...handlers) => remote.listenToChanges(source, ...handlers),
        onChanges,
        onError,
      ),
  };
}
