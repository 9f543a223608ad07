import { z } from 'zod';
import { parseSettings } from './parseSettings.js';

const schema = z.object({ SMTP_URL: z.url(), MAIL_FROM: z.string(), SECRET_KEY: z.string() });

test('the error names every missing or invalid setting and no value', () => {
  expect(() => parseSettings(schema, { SMTP_URL: 'secret', MAIL_FROM: 'Pauta' })).toThrow(
    new Error('Missing or invalid settings: SMTP_URL, SECRET_KEY'),
  );
});
