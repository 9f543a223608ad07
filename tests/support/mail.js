import { PORTS } from './emulators.js';
import { waitUntil } from './waitUntil.js';

/** Waits for a message to `email` in the local SMTP inbox whose subject matches `subjectPattern`. */
export function waitForMail(email, subjectPattern = /./) {
  return waitUntil(async () => {
    const response = await fetch(
      `http://127.0.0.1:${PORTS.inbox}/messages?to=${encodeURIComponent(email)}`,
    );
    const message = (await response.json()).find(({ subject }) => subjectPattern.test(subject));
    if (!message) throw new Error(`No mail to ${email} matches ${subjectPattern}`);
    return message;
  });
}

export const waitForCode = async (email, subjectPattern = /code|código/) =>
  (await waitForMail(email, subjectPattern)).text.match(/\b\d{6}\b/)[0];
