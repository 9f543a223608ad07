import { removeSubjectPrefixes } from './removeSubjectPrefixes.js';

test.each([
  'Fwd: Budget',
  'RV: RE: Budget',
  'Re[2]:Budget',
  'TR : Budget',
  '[EXTERNAL] FW: Budget',
  'Fwd: Invitación actualizada: Budget',
  'Invitation: Budget @ Mon Jan 18, 2027 10am - 11am (CET) (marta@example.com)',
])('"%s" is titled Budget', (subject) => {
  expect(removeSubjectPrefixes(subject)).toBe('Budget');
});

test.each([
  'Review: budget',
  'Invitation design',
  'Budget re: travel',
  'Lunch @ Casa Paco (terrace)',
  'Cancelled: Budget',
])('"%s" is unchanged', (subject) => {
  expect(removeSubjectPrefixes(subject)).toBe(subject);
});
