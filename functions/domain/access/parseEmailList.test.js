import { parseEmailList } from './parseEmailList.js';

test.each([
  ['commas', 'ana@example.com, jon@example.com'],
  ['spaces', ' ana@example.com jon@example.com '],
  ['Windows line ends and empty rows', 'ana@example.com\r\n\r\n;;\r\njon@example.com\r\n'],
  ['an Outlook header', 'Ruiz, Ana <Ana@Example.com>; "Jon Larrea" <jon@example.com>'],
  ['a spreadsheet with a heading', 'Name\tEmail\nAna\tana@example.com\nJon\tjon@example.com'],
  ['links and quotes', "mailto:ana@example.com\n'jon@example.com'"],
  ['a sentence', 'Invite ana@example.com and jon@example.com.'],
  ['invisible characters', '\uFEFFana@example.com\u200B,\u00A0jon@example.com'],
  ['repeated addresses', 'ana@example.com, jon@example.com, ANA@example.com'],
])('reads %s', (_, text) => {
  expect(parseEmailList(text)).toEqual({
    emails: ['ana@example.com', 'jon@example.com'],
    invalidEntries: [],
  });
});

test('keeps an apostrophe inside an address', () => {
  expect(parseEmailList("o'brien@example.com").emails).toEqual(["o'brien@example.com"]);
});

test.each([
  ['ana@example.com, jon@example', 'jon@example'],
  ['ana@example.com, jon.example.com', 'jon.example.com'],
  ['ana@example.com\nJon Larrea', 'Jon Larrea'],
  ['jon', 'jon'],
])('%j has the invalid entry %j', (text, invalidEntry) => {
  expect(parseEmailList(text).invalidEntries).toEqual([invalidEntry]);
});
