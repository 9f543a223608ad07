import { Readable } from 'node:stream';
import { AwsClient } from 'aws4fetch';

/** The protocol's minimum for every part but the last is 5 MiB. Some stores need equal parts. */
const PART_BYTE_COUNT = 8 * 1024 * 1024;

/** Keys and upload IDs hold no character that XML escapes. */
const listXmlValues = (xml, tag) =>
  [...xml.matchAll(new RegExp(`<${tag}>([^<]*)</${tag}>`, 'g'))].map((match) => match[1]);

/** Yields full parts, then the remainder, which can be empty. */
async function* splitParts(source) {
  let chunks = [];
  let byteCount = 0;
  for await (const chunk of Readable.from(source)) {
    chunks.push(Buffer.from(chunk));
    byteCount += chunks.at(-1).length;
    while (byteCount > PART_BYTE_COUNT) {
      const bytes = Buffer.concat(chunks);
      yield bytes.subarray(0, PART_BYTE_COUNT);
      chunks = [bytes.subarray(PART_BYTE_COUNT)];
      byteCount -= PART_BYTE_COUNT;
    }
  }
  yield Buffer.concat(chunks);
}

/** Object storage over the S3 protocol. `bucketUrl` is the path-style or host-style bucket address. */
export function createS3Storage({ bucketUrl, region, accessKeyId, secretAccessKey }) {
  const client = new AwsClient({ accessKeyId, secretAccessKey, region, service: 's3', retries: 4 });

  function buildUrl(key, query = {}) {
    const path = key.split('/').map(encodeURIComponent).join('/');
    return `${bucketUrl.replace(/\/$/, '')}/${path}?${new URLSearchParams(query)}`;
  }

  /** Resolves to null when a read or a deletion finds no object at `key`. */
  async function sendRequest(method, key, { query, ...options } = {}) {
    const response = await client.fetch(buildUrl(key, query), { method, ...options });
    if (response.ok) return response;
    await response.body?.cancel();
    if (response.status === 404 && key && ['GET', 'HEAD', 'DELETE'].includes(method)) return null;
    const error = new Error(`Object storage answered ${method} with status ${response.status}`);
    throw Object.assign(error, { code: 'storage_failed' });
  }

  async function signUrl(method, key, { expiresInS, query, headers }) {
    const request = await client.sign(buildUrl(key, { ...query, 'X-Amz-Expires': expiresInS }), {
      method,
      headers,
      aws: { signQuery: true, allHeaders: true },
    });
    return request.url;
  }

  async function uploadParts(key, uploadId, source) {
    const partElements = [];
    for await (const body of splitParts(source)) {
      const partNumber = partElements.length + 1;
      const { headers } = await sendRequest('PUT', key, { query: { partNumber, uploadId }, body });
      partElements.push(
        `<Part><PartNumber>${partNumber}</PartNumber><ETag>${headers.get('ETag')}</ETag></Part>`,
      );
    }
    const body = `<CompleteMultipartUpload>${partElements.join('')}</CompleteMultipartUpload>`;
    const response = await sendRequest('POST', key, { query: { uploadId }, body });
    // This request reports a late failure in the body, with status 200.
    const [errorCode] = listXmlValues(await response.text(), 'Code');
    if (errorCode) throw new Error(`Object storage could not join the parts: ${errorCode}`);
  }

  async function removeObject(key) {
    await sendRequest('DELETE', key);
  }

  return {
    /** Stores `source`, a Buffer or a stream of any length, holding one part in memory at a time. */
    async putObject(key, source, { contentType }) {
      const response = await sendRequest('POST', key, {
        query: { uploads: '' },
        headers: { 'Content-Type': contentType },
      });
      const [uploadId] = listXmlValues(await response.text(), 'UploadId');
      try {
        await uploadParts(key, uploadId, source);
      } catch (error) {
        await sendRequest('DELETE', key, { query: { uploadId } });
        throw error;
      }
    },

    /** Resolves to a Node stream, or to null if there is no such object. */
    async getObjectStream(key) {
      const response = await sendRequest('GET', key);
      return response && Readable.fromWeb(response.body);
    },

    hasObject: async (key) => (await sendRequest('HEAD', key)) !== null,
    removeObject,

    async removePrefix(prefix) {
      let keys;
      do {
        const response = await sendRequest('GET', '', { query: { 'list-type': 2, prefix } });
        keys = listXmlValues(await response.text(), 'Key');
        for (const key of keys) await removeObject(key);
      } while (keys.length > 0);
    },

    /** The signature covers the length, so the store refuses a body of any other size. */
    createUploadUrl: (key, { byteCount, expiresInS }) =>
      signUrl('PUT', key, { expiresInS, headers: { 'Content-Length': String(byteCount) } }),

    /** `expiresInS` is at most 7 days. With an ASCII `fileName`, a browser saves the object. */
    createDownloadUrl: (key, { expiresInS, fileName }) =>
      signUrl('GET', key, {
        expiresInS,
        query: fileName && { 'response-content-disposition': `attachment;filename="${fileName}"` },
      }),
  };
}
