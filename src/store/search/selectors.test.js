import fc from 'fast-check';
import { COLLECTION_REGISTRY } from '../../../functions/domain/collectionRegistry';
import { SEARCHED_COLLECTIONS } from '../../../functions/domain/search/searchableKinds';
import { ITEM_KINDS } from '../../constants/itemKinds';
import { i18n } from '../../i18n';
import { documentsChanged, documentsReducer } from '../documents/documentsReducer';
import { selectEntryLists } from './searchEntries';
import { selectSearchPage } from './selectors';

const INSTANT = '2027-01-13T08:00:00.000Z';
const SCHEDULE = { startAt: INSTANT, endAt: INSTANT, timeZone: 'UTC' };
const REQUIRED_FIELDS = {
  notes: { notebookId: 'general' },
  tasks: { projectId: 'inbox', status: 'todo' },
  events: SCHEDULE,
  meetings: { ...SCHEDULE, status: 'draft', attendeeIds: [], icsUid: 'uid' },
};

/** Returns `state` with each `[collection, documentId, fields]` stored. Null fields delete. */
function storeDocuments(state, rows) {
  const changes = rows.map(([collection, documentId, fields]) => ({
    collection,
    documentId,
    document: fields && {
      ...COLLECTION_REGISTRY[collection].defaults,
      ...REQUIRED_FIELDS[collection],
      id: documentId,
      title: 'Untitled',
      createdAt: INSTANT,
      updatedAt: INSTANT,
      fieldEditedAt: {},
      ...fields,
    },
  }));
  return { documents: documentsReducer(state.documents, documentsChanged(changes)) };
}

const createState = (...rows) => storeDocuments({}, rows);
const createNoteState = (bodyMd) => createState(['notes', 'note', { bodyMd }]);
const getPage = (state, query, options) =>
  selectSearchPage(state, { query, limit: 20, ...options });
const listIds = (...args) => getPage(...args).results.map((result) => result.document.id);
const formatSpans = (spans) =>
  spans.map(({ text, isMatch }) => (isMatch ? `<${text}>` : text)).join('');
const getSnippet = (bodyMd, query) =>
  formatSpans(getPage(createNoteState(bodyMd), query).results[0].snippetSpans);

describe('matching', () => {
  test.each([
    ['Una canción nueva', 'cancion', 'Una <canción> nueva'],
    ['Una cancion nueva', 'CANCIÓN', 'Una <cancion> nueva'],
    ['Él canta', 'cánta'.normalize('NFD'), 'Él <canta>'],
    ['Él bebió café'.normalize('NFD'), 'bebio', 'Él <bebió> café'.normalize('NFD')],
    ['La facturación', 'factur', 'La <factur>ación'],
    ['¿Cuándo llega?', 'cuando', '¿<Cuándo> llega?'],
    ['The break clause', 'clause break', 'The <break clause>'],
    ['The **break** clause', '"break clause"', 'The <break clause>'],
    ['- Rent\n- Deposit.\n\nNext', 'rent', '<Rent> · Deposit. Next'],
    ['The break clause', '«break clause»', 'The <break clause>'],
    ['The break clause', '“break cl', 'The <break cl>ause'],
    ['The fit out', 'fit-out', 'The <fit out>'],
    ['C, then C++', 'c++', 'C, then <C++>'],
    ['Ask ana@example.com', 'ana@example.com', 'Ask <ana@example.com>'],
    ['Cost $1 (v2)', '$1 (v2', 'Cost $<1> (<v2>)'],
    ['# Plan\n- [x] See [[Pricing]]', 'pricing', 'See <Pricing>'],
    ['See [[Lease#Deposit]]', 'deposit', 'See Lease › <Deposit>'],
  ])('%j matches %s', (bodyMd, query, expectedSnippet) => {
    expect(getSnippet(bodyMd, query)).toBe(expectedSnippet);
  });

  test.each([
    ['La facturación', 'turacion'],
    ['The break clause', 'break lease'],
    ['The clause to break', '"break clause"'],
    ['The break clauses', '"break clause"'],
    ['The breakclause', '"break clause"'],
    ['![Canvas](canvas:4f2a)', 'canvas'],
    ['Any text', '  "" ... '],
  ])('%j does not match %s', (bodyMd, query) => {
    expect(listIds(createNoteState(bodyMd), query)).toEqual([]);
  });

  test('terms can be split between the title and the body', () => {
    const state = createState(['notes', 'note', { title: 'Reunión anual', bodyMd: 'En Lisboa' }]);

    const [result] = getPage(state, 'lisboa reunion').results;

    expect(formatSpans(result.titleSpans)).toBe('<Reunión> anual');
    expect(formatSpans(result.snippetSpans)).toBe('En <Lisboa>');
  });

  test('the snippet of a 100 KB note is short and shows the match', () => {
    const filler = 'Él habló más. '.repeat(7000);

    expect(getSnippet(`${filler}Cláusula final. ${filler}`, 'clausula')).toMatch(
      /^…[^…]{0,24}<Cláusula> final\. [^…]{0,150}…$/,
    );
  });

  test('any query returns spans that spell the title', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'aáß\u0301 "*(\\+#🙂\n') });
    fc.assert(
      fc.property(textArbitrary, textArbitrary, textArbitrary, (title, bodyMd, query) => {
        const { results } = getPage(createState(['notes', 'note', { title, bodyMd }]), query);

        const titles = results.map((result) => result.titleSpans.map((span) => span.text).join(''));
        expect(titles).toEqual(results.map(() => title));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('ranking', () => {
  test('titles come first, then adjacent terms, whole words and recent edits', () => {
    const rows = [
      ['notes', 'exact', { title: 'Break clause' }],
      ['notes', 'titleStart', { title: 'Break clause options' }],
      ['tasks', 'title', { title: 'Read the break clause' }],
      ['notes', 'halfTitle', { title: 'Break', bodyMd: 'A clause' }],
      ['notes', 'adjacent', { bodyMd: 'A break clause' }],
      ['notes', 'recent', { bodyMd: 'A clause to break', updatedAt: '2027-02-01T00:00:00.000Z' }],
      ['notes', 'wholeWords', { bodyMd: 'A clause to break' }],
      ['notes', 'prefixes', { bodyMd: 'Clauses at breakfast' }],
    ];

    expect(listIds(createState(...[...rows].reverse()), 'break clause')).toEqual(
      rows.map(([, documentId]) => documentId),
    );
  });

  test('a page holds the best results of the chosen kind, and counts every match', () => {
    const state = createState(
      ['notes', 'body', { bodyMd: 'Lease' }],
      ['notes', 'title', { title: 'The lease' }],
      ['tasks', 'task', { title: 'Lease' }],
    );

    const page = getPage(state, 'lease', { collection: 'notes', limit: 1 });

    expect(page.results.map((result) => result.id)).toEqual(['notes/title']);
    expect(page.countByCollection).toEqual({ notes: 2, tasks: 1 });
  });
});

describe('kinds', () => {
  test.each([
    ['tasks', { description: 'Lease' }],
    ['tasks', { tags: ['lease'] }],
    ['events', { location: 'Lease office' }],
    ['meetings', { agendaMd: 'Lease' }],
    ['meetings', { minutesMd: 'Lease' }],
    ['meetings', { agreements: { a: { text: 'Lease', position: 1 } } }],
    [
      'meetings',
      {
        actionItems: {
          a: { text: 'Lease', position: 1, assigneeId: null, dueAt: null, isDone: false },
        },
      },
    ],
    ['voiceNotes', { summary: 'Lease' }],
    ['scripts', { bodyMd: 'Lease' }],
  ])('finds %s by %j', (collection, fields) => {
    expect(listIds(createState([collection, 'item', fields]), 'lease')).toEqual(['item']);
  });

  test.each([
    ['checklistItems', { text: 'Lease' }],
    ['comments', { body: 'Lease' }],
  ])('finds a task once its %s arrive', (collection, fields) => {
    const state = createState(['tasks', 'task', {}]);
    expect(listIds(state, 'lease')).toEqual([]);

    const nextState = storeDocuments(state, [[collection, 'child', { taskId: 'task', ...fields }]]);

    expect(listIds(nextState, 'lease')).toEqual(['task']);
  });

  describe('a voice note', () => {
    const state = createState([
      'voiceNotes',
      'voice',
      {
        title: 'Landlord',
        summary: 'Resumen',
        segments: [
          { startS: 0, endS: 5, text: 'Große Straße' },
          { startS: 252, endS: 260, text: 'brake claws' },
        ],
        corrections: { 252000: 'break clause' },
      },
    ]);

    test.each([
      ['strasse', 0],
      ['break clause', 252],
      ['resumen', undefined],
      ['landlord', undefined],
    ])('matches %s at second %s', (query, expectedSeconds) => {
      expect(getPage(state, query).results[0].startSeconds).toBe(expectedSeconds);
    });

    test('does not match the text that a correction replaced', () => {
      expect(listIds(state, 'claws')).toEqual([]);
    });
  });

  test.each(SEARCHED_COLLECTIONS)('%s has a route and a filter label', (collection) => {
    expect(ITEM_KINDS[collection].getRoute).toBeDefined();
    expect(i18n.get(`search.kinds.${collection}`)).toBeDefined();
  });
});

describe('changes', () => {
  const state = createState(
    ['notebooks', 'notebook', { name: 'Office' }],
    ['notes', 'note', { notebookId: 'notebook', bodyMd: 'Lease' }],
  );

  test.each([
    ['edited', ['notes', 'note', { bodyMd: 'Rent' }]],
    ['trashed', ['notes', 'note', { bodyMd: 'Lease', trashedAt: INSTANT }]],
    ['deleted', ['notes', 'note', null]],
    ['in a trashed notebook', ['notebooks', 'notebook', { name: 'Office', trashedAt: INSTANT }]],
  ])('a note that is %s stops matching', (_, row) => {
    expect(listIds(state, 'lease')).toEqual(['note']);

    expect(listIds(storeDocuments(state, [row]), 'lease')).toEqual([]);
  });

  test('an edit folds only its own shard again', () => {
    const firstState = createState(['notes', 'aa', {}], ['notes', 'bb', {}]);
    const [firstList, secondList] = selectEntryLists(firstState);

    const entryLists = selectEntryLists(storeDocuments(firstState, [['notes', 'bb', {}]]));

    expect(entryLists[0]).toBe(firstList);
    expect(entryLists[1]).not.toBe(secondList);
  });

  test('preparation stops when its time is up, and continues on the next call', () => {
    const newState = createState(['notes', 'aa', {}], ['notes', 'bb', {}]);

    const outcomes = [1, 2, 3].map(() => selectEntryLists(newState, () => true)?.length);

    expect(outcomes).toEqual([undefined, undefined, 2]);
  });
});
