const OFFSET_KEY = 'clockOffset';

/** The device's clock, corrected by the last measured offset from the server's. */
export function createServerClock({ deviceClock, remote, memberStorage }) {
  let offsetMs = 0;
  let measurement = Promise.resolve(null);

  async function measureOffset() {
    const startedAt = deviceClock.now();
    const serverTime = await remote.fetchServerTime().catch(() => null);
    if (serverTime === null) return null;
    offsetMs = serverTime - deviceClock.now();
    memberStorage.writeValues([[OFFSET_KEY, offsetMs]]);
    // The device's clock can be set back during the request.
    return Math.min(startedAt + offsetMs, serverTime);
  }

  return {
    now: () => deviceClock.now() + offsetMs,

    async load() {
      offsetMs = (await memberStorage.readValues([OFFSET_KEY])).get(OFFSET_KEY) ?? 0;
    },

    /** Resolves to the server's time at the moment of this call, or null if it is unreachable. */
    measure() {
      measurement = measureOffset();
      return measurement;
    },

    waitForMeasurement: () => measurement,
  };
}
