import { addCalendarSource } from '../../functions/src/sources/manageSources.js';
import { SAMPLE_FEEDS } from '../backend/startFeedServer.js';
import { getPorts } from '../settings.js';

export async function seedSources({ context, account: { uid, locale }, timeZone }) {
  const { feeds: port } = getPorts(process.env.PAUTA_STACK_PORT);
  for (const feedName of Object.keys(SAMPLE_FEEDS)) {
    await addCalendarSource(context, {
      data: { kind: 'ics', url: `http://127.0.0.1:${port}/${locale}/${feedName}.ics` },
      member: { id: uid, locale, timeZone },
    });
  }
}
