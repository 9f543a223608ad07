import { setUpRules, testOwnedCollection } from '../support/rules.js';

testOwnedCollection(setUpRules(), {
  collectionName: 'voiceNotes',
  fields: { title: 'Site visit', durationS: 30, lang: 'es' },
  validChanges: [{ lang: 'en' }, { meetingId: 'meeting' }, { corrections: { 0: 'Muñoz' } }],
  invalidChanges: [
    { title: '' },
    { durationS: 3601 },
    { lang: 'fr' },
    { status: 'ready' },
    { segments: [{ startS: 0, endS: 1, text: 'Forged' }] },
    { summary: 'Forged' },
    { proposals: [] },
    { formerProposals: [] },
    { summarySource: 'model' },
    { summaryCorrectionsHash: null },
    { audioKey: 'users/otherMember/voiceNotes/note.m4a' },
  ],
});
