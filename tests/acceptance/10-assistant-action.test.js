import { addDays, toLocalDateTime } from '../../functions/domain/dates';
import { launchSignedIn, server } from '../support/app/launchApp';
import { buildTranscriptionReply, listModelRequests, scriptModelReplies } from '../support/models';
import { waitUntil } from '../support/waitUntil';

const SCRIPTS = {
  en: {
    phrase: 'create task call supplier tomorrow',
    title: 'Call supplier',
    banner: 'Ask about your work',
    dictate: 'Dictate',
    listening: 'Listening…',
    finish: 'Finish dictating',
    send: 'Send',
    confirm: 'Confirm',
    created: 'Task created',
  },
  es: {
    phrase: 'Crea la tarea llamar al proveedor mañana.',
    title: 'Llamar al proveedor',
    banner: 'Pregunta sobre tu trabajo',
    dictate: 'Dictar',
    listening: 'Escuchando…',
    finish: 'Terminar el dictado',
    send: 'Enviar',
    confirm: 'Confirmar',
    created: 'Tarea creada',
  },
};

test.each(['en', 'es'])(
  'a task dictated in %s is added, due tomorrow, once it is confirmed',
  async (locale) => {
    const script = SCRIPTS[locale];
    const member = await server.createMember({ locale });
    const listDocuments = (collection) => server.listDocuments(`users/${member.uid}/${collection}`);
    await scriptModelReplies(member.uid, 'transcription', [buildTranscriptionReply(script.phrase)]);
    const app = await launchSignedIn(member);

    await app.pressText(script.banner);
    await app.pressLabel(script.dictate);
    await app.findByText(script.listening);
    app.device.microphone.speak(3);
    await app.pressLabel(script.finish);
    await app.findByDisplayValue(script.phrase);
    expect(app.device.audioFiles.files.size).toBe(0);
    expect(await listModelRequests(member.uid, 'transcription')).toMatchObject([
      { language: locale },
    ]);

    await app.pressLabel(script.send);
    await app.findByText(script.title);
    expect(await listDocuments('tasks')).toEqual([]);

    await app.pressText(script.confirm);
    await app.findByText(script.created);
    const { createdAt: askedAt } = (await listDocuments('chatMessages')).find(
      ({ role }) => role === 'user',
    );
    const dueAt = addDays(toLocalDateTime(askedAt, 'Europe/Madrid').date, 1);
    await waitUntil(async () =>
      expect(await listDocuments('tasks')).toMatchObject([{ title: script.title, dueAt }]),
    );
  },
);
