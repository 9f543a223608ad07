import dns from 'node:dns';
import { isIP } from 'node:net';
import { Agent, buildConnector } from 'undici';
import { isAllowedAddress } from './isAllowedAddress.js';
import { RequestError } from './RequestError.js';

const createBlockedError = () =>
  new RequestError('address_blocked', 'The host has an address that is not public');

/**
 * Returns an undici Agent that connects only to addresses that `policy` allows. It checks the
 * lookup that the socket itself uses, so a DNS answer cannot change after the check.
 */
export function createGuardedAgent(policy) {
  function lookUpAllowedAddresses(hostname, options, callback) {
    dns.lookup(hostname, { ...options, all: true }, (error, entries) => {
      if (error) return callback(error);
      const isAllowed = entries.every(({ address }) => isAllowedAddress(address, policy));
      return isAllowed ? callback(null, entries) : callback(createBlockedError());
    });
  }
  // With `autoSelectFamily`, a socket always expects `lookup` to return a list.
  const connectSocket = buildConnector({ lookup: lookUpAllowedAddresses, autoSelectFamily: true });

  return new Agent({
    connect(options, callback) {
      // A socket does not call `lookup` for an IP address.
      const isBlocked = isIP(options.hostname) && !isAllowedAddress(options.hostname, policy);
      return isBlocked ? callback(createBlockedError(), null) : connectSocket(options, callback);
    },
  });
}
