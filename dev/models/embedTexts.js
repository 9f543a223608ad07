import { once } from 'node:events';
import { MessageChannel, Worker } from 'node:worker_threads';

let worker;

/**
 * Embeds with the Universal Sentence Encoder. It loads on first use, in a thread of its own so that
 * the other stand-ins keep answering.
 */
export async function embedTexts(texts) {
  worker ??= new Worker(new URL('encoderWorker.js', import.meta.url));
  const { port1, port2: replyPort } = new MessageChannel();
  worker.postMessage({ texts, replyPort }, [replyPort]);
  const [vectors] = await once(port1, 'message');
  port1.close();
  return vectors;
}
