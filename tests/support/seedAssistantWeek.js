const JON = { memberId: 'jon', name: 'Jon Larrea', email: 'jon@example.com' };

const buildInterval = (start) => ({ startAt: `${start}:00:00.000Z`, endAt: `${start}:30:00.000Z` });
const buildActionItem = (text, assigneeId, position) => ({
  text,
  assigneeId,
  position,
  dueAt: null,
  isDone: false,
});

/** The task was last edited today, whenever it was completed. */
const buildCompletion = (instant) => ({
  status: 'done',
  fieldEditedAt: { status: Date.parse(instant) },
});

async function seedTasks({ addItem, updateItem }) {
  const { id: projectId } = await addItem('projects', { name: 'Office move' });
  await addItem('projects', { name: 'Old website', archived: true });
  await addItem('tasks', { title: 'Call movers', projectId, dueAt: '2027-01-11' });
  await addItem('tasks', { title: 'Floor plan', projectId, status: 'in_progress' });
  await addItem('tasks', { title: 'Send the NDA', dueAt: '2027-01-15', priority: 'urgent' });
  const completedAtByTitle = { 'Pay rent': '2027-01-13T07:00Z', 'File taxes': '2027-01-07T10:00Z' };
  for (const [title, completedAt] of Object.entries(completedAtByTitle))
    await updateItem(await addItem('tasks', { title, projectId }), buildCompletion(completedAt));
}

async function seedMeetings({ uid, addItem }) {
  const buildAttendees = (response, signStatus) => ({
    [uid]: { memberId: uid, name: 'Marta Ruiz', email: 'marta@example.com', response, signStatus },
  });
  const organizedByJon = { organizerId: 'jon', organizer: JON };
  await addItem('meetings', {
    title: 'Acme pricing',
    ...buildInterval('2027-01-12T10'),
    ...organizedByJon,
    status: 'minutes_closed',
    attendees: buildAttendees('accepted', 'requested'),
    agreements: { first: { text: 'Prices stay fixed.', position: 0 } },
    actionItems: {
      first: buildActionItem('Draft the offer', uid, 0),
      second: buildActionItem('Book the room', 'jon', 1),
    },
  });
  await addItem('meetings', { title: 'Breakfast', ...buildInterval('2027-01-13T07') });
  await addItem('meetings', {
    title: 'Budget review',
    ...buildInterval('2027-01-13T14'),
    ...organizedByJon,
    status: 'invited',
    location: 'Room 2',
    agendaMd: '1. **Travel**\n2. Hiring',
    attendees: buildAttendees('pending', 'none'),
  });
  await addItem('events', { title: 'Dentist', ...buildInterval('2027-01-14T10') });
}

/** Gives a `createAsker` member a working week around Wednesday 2027-01-13, 09:00 in Madrid. */
export async function seedAssistantWeek(asker) {
  await Promise.all([
    seedTasks(asker),
    seedMeetings(asker),
    asker.addItem('notes', { title: 'Lease', bodyMd: 'The deposit is two months.' }),
  ]);
}
