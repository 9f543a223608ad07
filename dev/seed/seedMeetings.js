import { randomUUID } from 'node:crypto';
import { addDays, fromLocalDateTime, toInstant } from '../../functions/domain/dates.js';
import { buildDraft, buildInvitees } from '../../functions/domain/meetings/buildDraft.js';
import { getInvitationDetails } from '../../functions/domain/meetings/invitations.js';
import { getParticipantId } from '../../functions/domain/meetings/participants.js';
import { getSentStatus } from '../../functions/domain/meetings/status.js';
import { computeMinutesHash } from '../../functions/src/meetings/computeMinutesHash.js';
import { describeOrganizer } from '../../functions/src/meetings/meetingTransactions.js';
import { TEST_ACCOUNTS, TEST_ORG } from './accounts.js';

const GUEST = { email: 'lukasz@supplier.example', displayName: 'Łukasz Dvořák' };

const toPerson = ({ uid = null, email, displayName }) => ({
  memberId: uid,
  email,
  name: displayName,
});

const toMap = (entries) =>
  Object.fromEntries(entries.map((entry, position) => [randomUUID(), { ...entry, position }]));

function buildMinutes({ account, localize, today }, colleague) {
  const buildItem = (text, assignee, dayCount) => ({
    text,
    assigneeId: getParticipantId(toPerson(assignee)),
    dueAt: addDays(today, dayCount),
    isDone: false,
  });
  return {
    minutesMd: localize(
      'The team reviewed the **draft contract** and the delivery schedule for the first quarter.',
      'El equipo revisó el **borrador del contrato** y el calendario de entregas del primer trimestre.',
    ),
    agreements: toMap([
      { text: localize('Payment at 45 days.', 'Pago a 45 días.') },
      { text: localize('Prices fixed until December.', 'Precios fijos hasta diciembre.') },
    ]),
    actionItems: toMap([
      buildItem(localize('Return the signed annex', 'Devolver el anexo firmado'), account, 1),
      buildItem(localize('Ask for a second quote', 'Pedir otro presupuesto'), colleague, 3),
      buildItem(localize('Check the penalty terms', 'Revisar las penalizaciones'), GUEST, 6),
    ]),
  };
}

/** The fields that `sendInvitations` writes. `responses` lists `[account, response]`. */
function buildSentFields({ context }, meeting, organizer, responses) {
  const attendees = responses.map(([account, response]) => [
    getParticipantId(toPerson(account)),
    { ...toPerson(account), response, signStatus: 'none' },
  ]);
  return {
    organizer: describeOrganizer(organizer),
    attendees: Object.fromEntries(attendees),
    attendeeIds: [organizer.uid, ...responses.map(([{ uid }]) => uid).filter(Boolean)],
    sequence: 0,
    sentDetails: getInvitationDetails(meeting),
    status: getSentStatus(meeting, context.clock.now()),
  };
}

function addMeeting(workspace, { organizer, dayCount, times, responses, isClosed, ...fields }) {
  const { account, context, timeZone, today, addDocument } = workspace;
  const meetingId = randomUUID();
  const [startAt, endAt] = times.map((time) =>
    fromLocalDateTime({ date: addDays(today, dayCount), time }, timeZone),
  );
  const profile = { id: organizer.uid, orgId: TEST_ORG.id };
  const defaults = { startAt, endAt, timeZone, location: '', agendaMd: '' };
  const meeting = buildDraft(meetingId, profile, { ...defaults, ...fields });
  if (responses) Object.assign(meeting, buildSentFields(workspace, meeting, organizer, responses));
  if (isClosed) {
    meeting.attendees[account.uid].signStatus = 'requested';
    meeting.status = 'minutes_closed';
    meeting.minutesHash = computeMinutesHash(meeting);
    meeting.closedAt = toInstant(context.clock.now());
  }
  addDocument('meetings', meeting, meetingId);
}

export function seedMeetings(workspace) {
  const { account, localize } = workspace;
  const colleague = account.uid === TEST_ACCOUNTS.jon.uid ? TEST_ACCOUNTS.marta : TEST_ACCOUNTS.jon;
  const agendaMd = localize(
    '1. Draft contract\n2. Delivery schedule\n3. Next steps',
    '1. Borrador del contrato\n2. Calendario de entregas\n3. Próximos pasos',
  );
  const meetings = [
    {
      title: localize('Supplier contract review', 'Revisión del contrato del proveedor'),
      organizer: account,
      dayCount: 1,
      times: ['10:00', '10:45'],
      location: localize('Room 2', 'Sala 2'),
      agendaMd,
      responses: [
        [colleague, 'accepted'],
        [GUEST, 'pending'],
      ],
      ...buildMinutes(workspace, colleague),
    },
    {
      title: localize('Hiring plan', 'Plan de contratación'),
      organizer: colleague,
      dayCount: 3,
      times: ['12:00', '12:30'],
      responses: [[account, 'pending']],
    },
    {
      title: localize('Office move kickoff', 'Arranque de la mudanza'),
      organizer: account,
      dayCount: 8,
      times: ['09:30', '10:30'],
      invitees: buildInvitees([colleague, GUEST].map(toPerson)),
    },
    {
      title: localize('Logistics agreement', 'Acuerdo de logística'),
      organizer: colleague,
      dayCount: -2,
      times: ['16:00', '17:00'],
      agendaMd,
      responses: [
        [account, 'accepted'],
        [GUEST, 'accepted'],
      ],
      isClosed: true,
      ...buildMinutes(workspace, colleague),
    },
  ];
  for (const meeting of meetings) addMeeting(workspace, meeting);
}
