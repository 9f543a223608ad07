import { isCacheKey } from './createCacheStorage';
import { createMemberStorage } from './createMemberStorage';
import { createSyncEngine } from './createSyncEngine';

/** Owns the sync engine and the storage of the signed-in member. Both are null while signed out. */
export function createSyncService({ connectRemote, storage, clock, createId }) {
  const service = {
    engine: null,
    memberStorage: null,

    open(uid, listener) {
      service.engine?.stop();
      service.memberStorage = createMemberStorage({ storage, uid });
      service.engine = createSyncEngine({
        memberStorage: service.memberStorage,
        remote: connectRemote(uid),
        deviceClock: clock,
        streamId: createId(),
        listener,
      });
      return service.engine;
    },

    /** Stops the engine and removes the member's data, or only the cache with `keepUnsentWork`. */
    async close({ keepUnsentWork }) {
      const { engine, memberStorage } = service;
      service.engine = null;
      service.memberStorage = null;
      await engine.stop();
      await memberStorage.removeMatchingKeys((key) => !keepUnsentWork || isCacheKey(key));
    },
  };
  return service;
}
