import ipaddr from 'ipaddr.js';

const GLOBAL_UNICAST_RANGE = ipaddr.parseCIDR('2000::/3');

/** Whether a request may connect to the IP address `text`. An IPv4-mapped address counts as IPv4. */
export function isAllowedAddress(text, { allowsLoopback }) {
  const address = ipaddr.process(text);
  if (address.range() === 'loopback') return allowsLoopback;
  // ipaddr.js also calls unassigned IPv6 ranges `unicast`.
  return (
    address.range() === 'unicast' &&
    (address.kind() === 'ipv4' || address.match(GLOBAL_UNICAST_RANGE))
  );
}
