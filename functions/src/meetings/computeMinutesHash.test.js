import { buildCanonicalMinutes } from '../../domain/meetings/canonicalMinutes.js';
import { computeMinutesHash } from './computeMinutesHash.js';

const ACTION_ITEM = {
  text: 'Enviar el NDA',
  position: 1,
  assigneeId: 'jon',
  dueAt: '2027-01-15',
  isDone: false,
};
const MEETING = {
  minutesMd: '# Reunión\n"Sí"',
  agreements: { a: { text: 'Precios fijos', position: 2 }, b: { text: '45 días', position: 1 } },
  actionItems: { c: ACTION_ITEM },
};

const changeActionItem = (changes) => ({ actionItems: { c: { ...ACTION_ITEM, ...changes } } });

test('the canonical form and its hash match the documented vector', () => {
  expect(buildCanonicalMinutes(MEETING)).toBe(
    String.raw`{"actionItems":[{"assigneeId":"jon","dueAt":"2027-01-15","isDone":false,"text":"Enviar el NDA"}],"agreements":["45 días","Precios fijos"],"minutesMd":"# Reunión\n\"Sí\"","version":1}`,
  );
  expect(computeMinutesHash(MEETING)).toBe(
    '661c1d32c54c8970f27c1c40dccc1268fe1b1d7b2e100f8ebb1405973f4fc292',
  );
});

test.each([
  { minutesMd: '# Reunión\n"No"' },
  { agreements: { ...MEETING.agreements, a: { text: 'Precios fijos', position: 0 } } },
  { agreements: { b: MEETING.agreements.b } },
  changeActionItem({ text: 'Firmar el NDA' }),
  changeActionItem({ assigneeId: 'eva' }),
  changeActionItem({ dueAt: null }),
  changeActionItem({ isDone: true }),
])('the hash changes with %j', (changes) => {
  expect(computeMinutesHash({ ...MEETING, ...changes })).not.toBe(computeMinutesHash(MEETING));
});

test.each([
  { attendees: { jon: { name: null, isDeleted: true } } },
  { taskIdByActionItemId: { c: 'task' } },
  changeActionItem({ position: 500 }),
  { agreements: { ...MEETING.agreements, malformed: { text: 7 } } },
])('the hash stays the same with %j', (changes) => {
  expect(computeMinutesHash({ ...MEETING, ...changes })).toBe(computeMinutesHash(MEETING));
});
