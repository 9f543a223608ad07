import { randomUUID } from 'node:crypto';
import { toInstant } from '../../functions/domain/dates.js';
import { HOUR_MS } from '../../functions/domain/durations.js';
import { getAudioKey } from '../../functions/domain/voice/audioKey.js';
import {
  buildSummaryFields,
  summarizeWithRules,
} from '../../functions/src/voice/summarizeTranscript.js';
import { synthesizeAudio } from './synthesizeAudio.js';

const SEGMENT_DURATION_S = 10;

const VOICE_NOTES = [
  {
    title: ['Call with the landlord', 'Llamada con el casero'],
    ageHours: 20,
    lines: [
      [
        'Good afternoon, and thanks for calling back.',
        'Buenas tardes, y gracias por devolver la llamada.',
      ],
      [
        'We looked at the five-year lease you proposed.',
        'Hemos visto el contrato de cinco años que propusiste.',
      ],
      [
        'The landlord accepts a break clause in the lease after year three, with six months’ notice.',
        'El casero acepta rescindir el contrato a partir del tercer año, con seis meses de preaviso.',
      ],
      [
        'We agreed that the deposit stays at two months.',
        'Hemos acordado que la fianza se queda en dos meses.',
      ],
      ['I need to send the floor plan by Friday.', 'Tengo que enviar el plano el viernes.'],
      ['That is all for today.', 'Eso es todo por hoy.'],
    ],
  },
  {
    title: ['Budget thoughts', 'Ideas sobre el presupuesto'],
    ageHours: 70,
    lines: [
      [
        'The travel budget is twelve percent over, mostly from trips to Lisbon.',
        'El presupuesto de viajes va un doce por ciento por encima, sobre todo por Lisboa.',
      ],
      ['Software costs are flat.', 'El gasto en software no cambia.'],
      [
        'Remind me to ask for a quote on rail passes.',
        'Hay que pedir precio de los abonos de tren.',
      ],
    ],
  },
];

const WAVEFORM = Array.from(
  { length: 48 },
  (_, index) => 0.15 + 0.85 * Math.abs(Math.sin(index * 1.7) * Math.cos(index * 0.23)),
);

/** Resolves to the fields of a ready voice note that says `texts`, and stores a tone as its audio. */
export async function buildReadyVoiceNote(context, { uid, voiceNoteId, lang, texts }) {
  const durationS = texts.length * SEGMENT_DURATION_S;
  const segments = texts.map((text, index) => ({
    startS: index * SEGMENT_DURATION_S,
    endS: (index + 1) * SEGMENT_DURATION_S,
    text,
  }));
  await context.objectStorage.putObject(getAudioKey(uid, voiceNoteId), synthesizeAudio(durationS), {
    contentType: 'audio/aac',
  });
  const summaryFields = buildSummaryFields(
    { id: voiceNoteId },
    summarizeWithRules({ segments, lang }),
  );
  return { ...summaryFields, status: 'ready', lang, durationS, segments, waveform: WAVEFORM };
}

export async function seedVoiceNotes({ context, account, localize, addDocument }) {
  for (const { title, ageHours, lines } of VOICE_NOTES) {
    const voiceNoteId = randomUUID();
    const texts = lines.map((line) => localize(...line));
    const fields = await buildReadyVoiceNote(context, {
      uid: account.uid,
      voiceNoteId,
      lang: account.locale,
      texts,
    });
    const createdAt = toInstant(context.clock.now() - ageHours * HOUR_MS);
    addDocument('voiceNotes', { ...fields, title: localize(...title), createdAt }, voiceNoteId);
  }
}
