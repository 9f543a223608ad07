import { z } from 'zod';
import {
  askSchema,
  dictationSchema,
  findRelatedSchema,
  resolveActionSchema,
} from '../../domain/assistant/collections.js';
import { DAY_MS, MINUTE_MS } from '../../domain/durations.js';
import { handleMeetingWrite, handleMemberWrite } from './indexing/handleWrites.js';
import { clearMessages, resolveAction } from './messages.js';

const RATE_LIMITS = [
  { maxCount: 30, windowMs: MINUTE_MS },
  { maxCount: 1000, windowMs: DAY_MS },
];

/** Modules that load the stemmers or the Markdown parser are imported on first use. */
export const assistantFeature = {
  callables: {
    askAssistant: {
      access: 'active',
      schema: askSchema,
      rateLimits: RATE_LIMITS,
      options: { timeoutSeconds: 120 },
      handle: async (context, request) =>
        (await import('./askAssistant.js')).askAssistant(context, request),
    },
    findRelatedItems: {
      access: 'active',
      schema: findRelatedSchema,
      handle: async (context, request) =>
        (await import('./retrieval/findRelatedItems.js')).findRelatedItems(context, request),
    },
    transcribeDictation: {
      access: 'active',
      schema: dictationSchema,
      rateLimits: RATE_LIMITS,
      options: { memory: '512MiB', concurrency: 8, timeoutSeconds: 120 },
      handle: async (context, request) =>
        (await import('./transcribeDictation.js')).transcribeDictation(context, request),
    },
    resolveAssistantAction: {
      access: 'active',
      schema: resolveActionSchema,
      handle: resolveAction,
    },
    clearAssistantMessages: { access: 'active', schema: z.null(), handle: clearMessages },
  },
  triggers: {
    indexMemberContent: {
      event: 'written',
      document: 'users/{uid}/{collection}/{documentId}',
      options: { timeoutSeconds: 540 },
      handle: handleMemberWrite,
    },
    indexMeeting: {
      event: 'written',
      document: 'meetings/{meetingId}',
      options: { timeoutSeconds: 540 },
      handle: handleMeetingWrite,
    },
  },
  jobs: {
    // A job and not the trigger, so that a chunk that is being typed is embedded once a minute at most.
    embedChunks: {
      intervalMinutes: 1,
      options: { timeoutSeconds: 300 },
      run: async (context) => (await import('./indexing/embedChunks.js')).embedChunks(context),
    },
  },
};
