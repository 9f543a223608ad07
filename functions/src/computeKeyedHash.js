import { createHmac } from 'node:crypto';

/** Returns the HMAC-SHA-256 of `parts` under the deployment's secret key, in hexadecimal. */
export function computeKeyedHash({ secretKey }, ...parts) {
  return createHmac('sha256', secretKey).update(JSON.stringify(parts)).digest('hex');
}
