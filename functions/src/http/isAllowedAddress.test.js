import { isAllowedAddress } from './isAllowedAddress.js';

test.each(['93.184.215.14', '2606:2800:21f:cb07::1', '::ffff:93.184.215.14'])(
  'allows the public address %s',
  (address) => {
    expect(isAllowedAddress(address, { allowsLoopback: false })).toBe(true);
  },
);

test.each([
  '0.0.0.0',
  '10.0.0.1',
  '100.64.0.1',
  '169.254.0.1',
  '172.16.0.1',
  '192.0.0.1',
  '192.168.1.1',
  '198.18.0.1',
  '224.0.0.1',
  '240.0.0.1',
  '255.255.255.255',
  '::',
  '::ffff:10.0.0.1',
  '::a00:1',
  '64:ff9b::a00:1',
  '2001::1',
  '2002:a00:1::',
  '4000::1',
  'fd00::1',
  'fe80::1',
  'fec0::1',
  'ff02::1',
])('refuses %s under either policy', (address) => {
  expect(isAllowedAddress(address, { allowsLoopback: true })).toBe(false);
});

test.each(['127.0.0.1', '127.8.9.10', '::1', '::ffff:127.0.0.1'])(
  'the policy decides on the loopback address %s',
  (address) => {
    expect(isAllowedAddress(address, { allowsLoopback: false })).toBe(false);
    expect(isAllowedAddress(address, { allowsLoopback: true })).toBe(true);
  },
);
