import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream, mkdirSync, rmSync } from 'node:fs';
import { appendFile, readdir, rename, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import serveStatic from 'serve-static';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, PUT',
  'Access-Control-Allow-Headers': '*',
};

/**
 * The part of the S3 protocol that `createS3Storage` uses, over files in one directory. It checks
 * no signature, and expects the parts of an upload in order. Without `dataDirectory` it starts empty.
 */
export async function startMediaServer({ host, ports, dataDirectory }) {
  const directory = dataDirectory ? `${dataDirectory}-media` : `.cache/media-${ports.media}`;
  if (!dataDirectory) rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  const serveFile = serveStatic(directory);
  const getFilePath = (name) => path.join(directory, encodeURIComponent(name));

  async function listObjects(prefix) {
    const keys = (await readdir(directory)).map(decodeURIComponent);
    const elements = keys.filter((key) => key.startsWith(prefix)).map((key) => `<Key>${key}</Key>`);
    return elements.join('');
  }

  /** Resolves to the body of the response. */
  async function changeObject(request, key, query) {
    const uploadId = query.get('uploadId');
    const uploadPath = getFilePath(`upload-${uploadId ?? randomUUID()}`);
    if (query.has('uploads')) return `<UploadId>${randomUUID()}</UploadId>`;
    if (request.method === 'DELETE') {
      await rm(uploadId ? uploadPath : getFilePath(key), { force: true });
    } else if (request.method === 'PUT' && uploadId) {
      await appendFile(uploadPath, request);
    } else {
      if (!uploadId) await pipeline(request, createWriteStream(uploadPath));
      await rename(uploadPath, getFilePath(key));
    }
    return '';
  }

  async function handleRequest(request, response) {
    const { pathname, searchParams } = new URL(request.url, 'http://localhost');
    const key = decodeURIComponent(pathname.slice(1));
    for (const [name, value] of Object.entries(CORS_HEADERS)) response.setHeader(name, value);
    if (request.method === 'OPTIONS') return response.end();
    if (!key) return response.end(await listObjects(searchParams.get('prefix')));
    if (!['GET', 'HEAD'].includes(request.method)) {
      return response.setHeader('ETag', '"0"').end(await changeObject(request, key, searchParams));
    }
    request.url = `/${encodeURIComponent(encodeURIComponent(key))}`;
    return serveFile(request, response, () => response.writeHead(404).end());
  }

  const server = createServer((request, response) =>
    handleRequest(request, response).catch(() => response.writeHead(500).end()),
  );
  await once(server.listen(ports.media, host), 'listening');
  return async () => server.close();
}
