import { HOUR_MS } from '../../domain/durations.js';
import { LIMIT_VALUES } from '../../domain/scripts/limits.js';
import { exportScriptSchema, importScriptSchema } from '../../domain/scripts/transfer.js';
import { createCallableError } from '../callables/createCallableError.js';
import { convertDocumentToMarkdown } from './convertDocumentToMarkdown.js';
import { DocumentError } from './DocumentError.js';

/** A conversion holds its whole file and blocks the event loop, so an instance runs one at a time. */
const CONVERSION_OPTIONS = { memory: '1GiB', concurrency: 1, timeoutSeconds: 120 };

function rethrowAsCallableError(error) {
  if (!(error instanceof DocumentError)) throw error;
  throw createCallableError(`document_${error.code}`, { values: LIMIT_VALUES });
}

/** Stores nothing: the device creates the script from the returned Markdown. */
async function handleImport(context, { data: { fileName, base64 } }) {
  return { bodyMd: await convertDocumentToMarkdown(Buffer.from(base64, 'base64'), { fileName }) };
}

async function handleExport(context, { data: { title, bodyMd, format, locale } }) {
  const { exportScript } = await import('./exportScript.js');
  const buffer = await exportScript({ title, markdown: bodyMd }, { format, locale });
  return { base64: buffer.toString('base64') };
}

const defineConversion = (schema, handleRequest) => ({
  access: 'active',
  schema,
  rateLimits: [{ maxCount: 60, windowMs: HOUR_MS }],
  options: CONVERSION_OPTIONS,
  handle: (context, request) => handleRequest(context, request).catch(rethrowAsCallableError),
});

export const scriptFeature = {
  callables: {
    importScript: defineConversion(importScriptSchema, handleImport),
    exportScript: defineConversion(exportScriptSchema, handleExport),
  },
};
