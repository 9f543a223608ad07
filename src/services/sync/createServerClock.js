const OFFSET_KEY = 'clockOffset';

/** The device's clock, corrected by the last measured offset from the server's. */
export function createServerClock({ deviceClock, remote, memberStorage }) {
  let offsetMs = 0;
  let measurement = Promise.resolve(false);

  async function measureOffset() {
    try {
      offsetMs = (await remote.fetchServerTime()) - deviceClock.now();
    } catch {
      return false;
    }
    memberStorage.writeValues([[OFFSET_KEY, offsetMs]]);
    return true;
  }

  return {
    now: () => deviceClock.now() + offsetMs,

    async load() {
      offsetMs = (await memberStorage.readValues([OFFSET_KEY])).get(OFFSET_KEY) ?? 0;
    },

    /** Resolves to the server's time at the moment of this call, or null if it is unreachable. */
    async measure() {
      const startedAt = deviceClock.now();
      measurement = measureOffset();
      return (await measurement) ? startedAt + offsetMs : null;
    },

    waitForMeasurement: () => measurement,
  };
}
