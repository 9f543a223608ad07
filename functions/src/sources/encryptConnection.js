/** A connection is `{ kind, url }`, with `serverUrl`, `username` and `password` for CalDAV. */
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { computeKeyedHash } from '../computeKeyedHash.js';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const CIPHER_OPTIONS = { authTagLength: 16 };

/** Each source has its own key, so a ciphertext copied to another source does not decrypt. */
const deriveKey = (context, { uid, sourceId }) =>
  Buffer.from(computeKeyedHash(context, 'calendarConnectionKey', uid, sourceId), 'hex');

export function encryptConnection(context, sourceKey, connection) {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, deriveKey(context, sourceKey), iv, CIPHER_OPTIONS);
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(connection)), cipher.final()]);
  return { iv, ciphertext, authTag: cipher.getAuthTag() };
}

export function decryptConnection(context, sourceKey, { iv, ciphertext, authTag }) {
  const decipher = createDecipheriv(ALGORITHM, deriveKey(context, sourceKey), iv, CIPHER_OPTIONS);
  decipher.setAuthTag(authTag);
  return JSON.parse(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
}
