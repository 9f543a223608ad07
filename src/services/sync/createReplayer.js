import { getRetryDelay } from '../../utils/getRetryDelay';
import { listDocumentKeys } from './documentKeys';

/** Edits made within this delay share a transaction. */
const REPLAY_DELAY_MS = 250;

const REFUSAL_CODES = ['permission-denied', 'invalid-argument', 'not-found'];

/** Sends the outbox to the server, in order, while it is running. */
export function createReplayer({ outbox, cache, remote, serverClock, listener }) {
  let isRunning = false;
  let isReplaying = false;
  let timer = null;
  let failureCount = 0;
  // The entries of a refused batch are sent again one by one. That finds the refused entry, and
  // clears a refusal that another device's concurrent write caused.
  let suspectEntryCount = 0;

  async function commitBatch(entries) {
    const documentKeys = listDocumentKeys(entries);
    const cachedDocuments = new Map(documentKeys.map((key) => [key, cache.getServerDocument(key)]));
    const { documents, conflicts } = await remote.commitEntries({
      entries,
      cachedDocuments,
      serverNow: serverClock.now(),
    });
    // A stopped engine leaves storage alone. The receipt makes the next replay skip these entries.
    if (!isRunning) return;
    cache.receiveCommit(documents, cachedDocuments, entries);
    outbox.acknowledge(entries);
    cache.releaseDocuments([...documents.keys()]);
    if (conflicts.length > 0) listener.onConflicts(conflicts);
  }

  async function handleRefusal(entries, isSecondRefusal) {
    // The rules also refuse every write of a revoked member, whose outbox must be kept.
    const profile = await remote.fetchProfile();
    if (profile?.status !== 'active') throw new Error('Replay refused: the member is not active');
    if (!isRunning) return;
    if (!isSecondRefusal) {
      suspectEntryCount = entries.length;
      return;
    }
    outbox.refuse(entries[0]);
    cache.releaseDocuments(listDocumentKeys(entries));
    listener.onRefusal();
  }

  async function replayOutbox() {
    await serverClock.waitForMeasurement();
    while (isRunning) {
      const isSuspect = suspectEntryCount > 0;
      const entries = outbox.takeBatch(isSuspect ? 1 : Infinity);
      if (entries.length === 0) return;
      suspectEntryCount = Math.max(suspectEntryCount - 1, 0);
      try {
        await commitBatch(entries);
      } catch (error) {
        if (!REFUSAL_CODES.includes(error.code)) throw error;
        await handleRefusal(entries, isSuspect);
      }
      failureCount = 0;
    }
  }

  async function runReplay() {
    timer = null;
    isReplaying = true;
    const hasFailed = await replayOutbox().then(
      () => false,
      () => true,
    );
    isReplaying = false;
    if (hasFailed) failureCount += 1;
    if (outbox.hasPendingEntries()) scheduleReplay(hasFailed ? getRetryDelay(failureCount) : 0);
  }

  function scheduleReplay(delayMs = REPLAY_DELAY_MS) {
    if (isRunning && !isReplaying && timer === null) timer = setTimeout(runReplay, delayMs);
  }

  return {
    scheduleReplay,
    start() {
      isRunning = true;
      failureCount = 0;
      scheduleReplay(0);
    },
    stop() {
      isRunning = false;
      clearTimeout(timer);
      timer = null;
    },
  };
}
