import { buildUpdate } from '../../../functions/src/sync/syncedWrites.js';

const INVITATION = `BEGIN:VCALENDAR
METHOD:REQUEST
BEGIN:VEVENT
UID:design-review@supplier.example
SUMMARY:Reunión de diseño
LOCATION:Calle de Alcalá 20
DESCRIPTION:Materiales\\, plazos y precios
DTSTART;TZID=Europe/Lisbon:20300115T100000
DURATION:PT1H
RRULE:FREQ=WEEKLY
ORGANIZER;CN=Ana Muñoz:mailto:ana@supplier.example
ATTENDEE;CN=Jon Larrea:mailto:jon@example.com
END:VEVENT
END:VCALENDAR`;

const LONG_ADDRESS = 'maria.fernandez-villaverde@international-supplier.example';

const REVIEW_TITLES = ['Supplier contract review', 'Revisión del contrato del proveedor'];

async function openMeeting({ localize, openTab, pressText }, titles) {
  await openTab('meetings');
  await pressText(localize(...titles));
}

const openDetailTab = ({ page, t }, tab) =>
  page.getByRole('tab', { name: t(`meetings.tabs.${tab}`) }).click();

async function importFile({ page, t, pressLabel }, name, text) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressLabel(t('meetings.import.action'));
  await (await fileChooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

/** Writes what `signMinutes` stores when the colleague declines to sign the review meeting. */
async function declineSignature({ context, account, localize }) {
  const { docs } = await context.db
    .collection('meetings')
    .where('attendeeIds', 'array-contains', account.uid)
    .get();
  const meeting = docs.find((document) => REVIEW_TITLES.includes(document.get('title')));
  const colleagueId = meeting.get('attendeeIds').find((uid) => uid !== account.uid);
  await meeting.ref.update(
    buildUpdate(context, {
      [`attendees.${colleagueId}.signStatus`]: 'declined',
      [`attendees.${colleagueId}.declineReason`]: localize(
        'We agreed on payment at 30 days, not 45.',
        'Acordamos el pago a 30 días, no a 45.',
      ),
    }),
  );
}

export const SCENES = {
  meetingList: {
    async run(app) {
      const { t, localize, capture, closeSheet, goBack, openTab, pressText } = app;
      await openTab('meetings');
      await capture('upcoming');
      await openMeeting(app, ['Hiring plan', 'Plan de contratación']);
      await capture('answer');
      await goBack();
      await pressText(localize('Office move kickoff', 'Arranque de la mudanza'));
      await openDetailTab(app, 'attendees');
      await capture('draft');
      await pressText(t('meetings.send.invitation.title'));
      await capture('send');
      await app.setOffline(true);
      await pressText(t('meetings.send.confirm'));
      await app.page.getByRole('dialog').getByRole('alert').waitFor();
      await capture('send-offline');
      await app.setOffline(false);
      await closeSheet();
      await goBack();
      await pressText(t('meetings.periods.past'));
      await capture('past');
    },
  },
  meetingDetail: {
    async run(app) {
      const { t, localize, capture, closeSheet, pressLabel, pressText } = app;
      await openMeeting(app, REVIEW_TITLES);
      for (const tab of ['agenda', 'attendees', 'minutes', 'agreements', 'actionItems']) {
        await openDetailTab(app, tab);
        await capture(tab);
      }
      await pressText(t('meetings.actionItems.add'));
      await capture('new-action-item');
      await closeSheet();
      await pressLabel(t('common.optionsFor', { name: localize(...REVIEW_TITLES) }));
      await capture('menu');
      await closeSheet();
      await pressText(t('meetings.close.action'));
      await capture('close');
      await pressText(t('meetings.close.confirm'));
      await app.findText(t('meetings.pdf.action')).waitFor();
      await openDetailTab(app, 'minutes');
      await capture('closed');
      await declineSignature(app);
      await openDetailTab(app, 'attendees');
      await app.findText(t('meetings.signStatuses.declined')).scrollIntoViewIfNeeded();
      await capture('declined');
    },
  },
  meetingSigning: {
    async run({ t, capture, closeSheet, findText, pressText }) {
      await findText(t('meetings.signing.awaiting')).waitFor();
      await capture('home');
      await pressText(t('meetings.signing.awaiting'));
      await capture('text');
      await pressText(t('meetings.signing.declineWithReason'));
      await capture('decline');
      await closeSheet();
      await pressText(t('meetings.signing.start'));
      await findText(t('meetings.signing.confirmTitle')).waitFor();
      await capture('code');
    },
  },
  meetingCreation: {
    workspace: 'empty',
    async run(app) {
      const { t, capture, fillField, findText, goBack, openTab, pressText } = app;
      await openTab('meetings');
      await findText(t('meetings.empty.all')).waitFor();
      await capture('empty');
      await pressText(t('meetings.new'));
      await fillField(t('meetings.title'), 'Kickoff');
      await capture('editor');
      await pressText(t('meetings.attendees.add'));
      await fillField(t('meetings.attendees.searchLabel'), 'jon');
      await capture('people');
      await fillField(t('meetings.attendees.searchLabel'), LONG_ADDRESS);
      await app.page.keyboard.press('Enter');
      await pressText(t('common.done'));
      await pressText(t('common.save'));
      await pressText(t('meetings.agenda.write'));
      await capture('agenda-editor');
      await goBack();
      await capture('empty-agenda');
      for (const tab of ['minutes', 'agreements', 'actionItems']) {
        await openDetailTab(app, tab);
        await capture(`empty-${tab}`);
      }
      await openDetailTab(app, 'attendees');
      await capture('long-address');
      await goBack();
      await importFile(app, 'notes.ics', 'Not an invitation');
      await app.page.getByText(t('meetings.import.reading')).waitFor({ state: 'hidden' });
      await capture('import-error');
      await importFile(app, 'invite.ics', INVITATION);
      await findText(t('meetings.import.title')).waitFor();
      await capture('import');
    },
  },
};
