import { subscriptionSchema } from './schemas.js';

const parseUrl = (url) => subscriptionSchema.safeParse({ url, name: '' }).data?.url;

test.each([
  ['webcal://example.com/a.ics', 'https://example.com/a.ics'],
  ['WEBCALS://example.com/a.ics', 'https://example.com/a.ics'],
  [' example.com/a.ics\n', 'https://example.com/a.ics'],
  ['example.com:8443/dav', 'https://example.com:8443/dav'],
  ['http://example.com/a.ics?key=1', 'http://example.com/a.ics?key=1'],
])('reads the address %j as %s', (address, expected) => {
  expect(parseUrl(address)).toBe(expected);
});

test.each(['', 'my calendar', 'ftp://example.com/a.ics', 'file:///a.ics', 'https://'])(
  'refuses the address %j',
  (address) => {
    expect(parseUrl(address)).toBeUndefined();
  },
);
