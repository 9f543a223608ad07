import { z } from 'zod';
import { addDays } from '../dates.js';
import { dateOrInstantSchema, idSchema, titleSchema } from '../fields.js';
import { recurrenceRuleSchema } from '../recurrence/rule.js';
import { defineCollection } from '../sync/defineCollection.js';

/** The Inbox has no document, so it exists for every member on every device. */
export const INBOX_PROJECT_ID = 'inbox';

export const TASK_STATUSES = ['backlog', 'todo', 'in_progress', 'review', 'done'];
export const TASK_PRIORITIES = ['low', 'medium', 'high', 'urgent'];
export const DEFAULT_PRIORITY = 'medium';

const MAX_PROJECT_NAME_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 20_000;
export const MAX_TAG_COUNT = 20;
export const MAX_TAG_LENGTH = 40;
const MAX_CHECKLIST_TEXT_LENGTH = 500;
const MAX_COMMENT_LENGTH = 5000;

export const projectNameSchema = z.string().trim().min(1).max(MAX_PROJECT_NAME_LENGTH);
export const tagSchema = z.string().trim().min(1).max(MAX_TAG_LENGTH);
export const checklistTextSchema = z.string().trim().min(1).max(MAX_CHECKLIST_TEXT_LENGTH);
export const commentBodySchema = z.string().trim().min(1).max(MAX_COMMENT_LENGTH);
const descriptionSchema = z.string().max(MAX_DESCRIPTION_LENGTH);

const TASK_PARENT = { collection: 'tasks', field: 'taskId' };

export const TASK_COLLECTIONS = {
  projects: defineCollection({
    fields: { name: projectNameSchema, archived: z.boolean().default(false) },
  }),
  tasks: defineCollection({
    fields: {
      projectId: idSchema,
      title: titleSchema,
      description: descriptionSchema.default(''),
      status: z.enum(TASK_STATUSES),
      position: z.number(),
      priority: z.enum(TASK_PRIORITIES).default(DEFAULT_PRIORITY),
      tags: z.array(tagSchema).max(MAX_TAG_COUNT).default([]),
      dueAt: dateOrInstantSchema.nullable().default(null),
      recurrenceRule: recurrenceRuleSchema.nullable().default(null),
      // The first date of the series: a monthly task from 31 January returns to the 31st in March.
      recurrenceStartDate: z.iso.date().nullable().default(null),
      sourceMeetingId: idSchema.nullable().default(null),
      sourceActionItemId: idSchema.nullable().default(null),
    },
    textFields: ['description'],
    parent: { collection: 'projects', field: 'projectId', fallbackId: INBOX_PROJECT_ID },
    getHomeQuery: ({ today }) => ({
      filters: [['dueAt', '<', addDays(today, 2)]],
      orderBy: ['dueAt', 'desc'],
    }),
  }),
  checklistItems: defineCollection({
    fields: {
      taskId: idSchema,
      text: checklistTextSchema,
      done: z.boolean().default(false),
      position: z.number(),
    },
    parent: TASK_PARENT,
  }),
  comments: defineCollection({
    fields: { taskId: idSchema, body: commentBodySchema },
    parent: TASK_PARENT,
  }),
};
