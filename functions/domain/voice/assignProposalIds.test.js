import { assignProposalIds } from './assignProposalIds.js';

const buildAction = (text, startS = 10) => ({ kind: 'action_item', text, startS });

/** Returns the IDs of the proposals after each list of drafts in `revisions`. */
function listIdsByRevision(...revisions) {
  let voiceNote = { id: 'note' };
  return revisions.map((drafts) => {
    voiceNote = { ...voiceNote, ...assignProposalIds(voiceNote, drafts) };
    return voiceNote.proposals.map(({ id }) => id);
  });
}

test.each([
  ['misheard words', 'Send the flower plant', buildAction('Send the floor plan')],
  ['a misheard name', 'Llamar a Munoz Hill', buildAction('Llamar a Muñoz Gil')],
  ['a rewording', 'Send the floor plan by Friday', buildAction('Email the plan by Friday')],
  ['another segment', 'Send the floor plan', buildAction('Send a floor plan', 30)],
  ['stop words only', 'Do that', buildAction('Do that')],
])('keeps the ID across %s', (_, text, draft) => {
  const [firstIds, secondIds] = listIdsByRevision([buildAction(text)], [draft]);

  expect(secondIds).toEqual(firstIds);
});

test.each([
  ['another action of the same person', buildAction('Jon will call the bank')],
  ['a similar action in another segment', buildAction('Jon will send the invoice', 30)],
  ['another kind', { ...buildAction('Jon will send the plan'), kind: 'agreement' }],
])('gives a new ID to %s', (_, draft) => {
  const [firstIds, secondIds] = listIdsByRevision([buildAction('Jon will send the plan')], [draft]);

  expect(secondIds).not.toEqual(firstIds);
});

test('similar proposals keep their own IDs when their order changes', () => {
  const drafts = [buildAction('Send the plan to Jon'), buildAction('Send the plan to Ana')];
  const [firstIds, secondIds] = listIdsByRevision(drafts, drafts.toReversed());

  expect(secondIds).toEqual(firstIds.toReversed());
});

test('a proposal that disappears and returns has its first ID', () => {
  const ids = listIdsByRevision(
    [buildAction('Send the flower plant')],
    [],
    [buildAction('Send the floor plan')],
  );

  expect(ids[2]).toEqual(ids[0]);
});

test('a new proposal with the former text of a reworded one has its own ID', () => {
  const ids = listIdsByRevision(
    [buildAction('Send the flower plant')],
    [buildAction('Send the floor plan')],
    [buildAction('Send the floor plan'), buildAction('Send the flower plant', 30)],
  );

  expect(new Set(ids[2]).size).toBe(2);
});
