import { isRelatedHost } from './isRelatedHost.js';

test.each([
  ['dav.example.com', 'dav.example.com', true],
  ['dav.example.com', 'example.com', true],
  ['dav.example.com', 'www.example.com', true],
  ['p42-caldav.icloud.com', 'caldav.icloud.com', true],
  ['noticloud.com', 'caldav.icloud.com', false],
  ['icloud.com.example.net', 'caldav.icloud.com', false],
  ['caldav.icloud.com', 'dav.example.com', false],
  ['other.co.uk', 'firm.co.uk', false],
  ['jon.dyndns.example', 'marta.dyndns.example', false],
  ['example.com', 'www.com', false],
])('%s is related to the account host %s: %s', (hostname, accountHostname, expected) => {
  expect(isRelatedHost(hostname, accountHostname)).toBe(expected);
});
