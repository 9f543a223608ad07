import { SECOND_MS } from '../../domain/durations.js';

const TIMEOUT_MS = 20 * SECOND_MS;

export function createSmtpMailer({ url, fromAddress, requireTls }) {
  return {
    /** `mailId` becomes the Message-ID. The other fields are those of a nodemailer message. */
    async sendMail({ mailId, to, ...message }) {
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url,
        requireTLS: requireTls,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      });
      await transport.sendMail({
        ...message,
        to: { address: to },
        from: { name: 'Pauta', address: fromAddress },
        messageId: `<${mailId}@${fromAddress.split('@')[1]}>`,
      });
    },
  };
}
