import { z } from 'zod';
import { instantSchema } from '../fields.js';

/**
 * Describes a synced collection. Every option except `fields` is optional.
 *
 * - `fields`: zod shape of the fields that the owner writes. Any other field is server-only.
 *   A field added after a release needs a default, which older documents then read as.
 * - `textFields`: long text, merged three-way.
 * - `mapFields`: maps, merged per key. An update lists the changed keys; null removes a key.
 * - `parent`: `{ collection, field, fallbackId }` of the document that this one belongs to, and is
 *   deleted with. A document restored without its parent moves to `fallbackId`.
 * - `getHomeQuery({ today })`: `{ filters, orderBy }` of the documents that a first sync reads first.
 * - `getPath({ uid })`: collection path, when it is not `users/{uid}/{name}`.
 * - `ownerField`: the field that holds the owner's UID, when the path does not.
 * - `getFilters(profile)`: `[field, operator, value]` conditions that the read rule requires.
 */
export function defineCollection({ fields, textFields = [], mapFields = [], ...options }) {
  const schema = z.object({ trashedAt: instantSchema.nullable().default(null), ...fields });
  const defaults = Object.fromEntries(
    Object.entries(schema.shape)
      .map(([field, fieldSchema]) => [field, fieldSchema.safeParse(undefined).data])
      .filter(([, defaultValue]) => defaultValue !== undefined),
  );
  return { schema, defaults, textFields, mapFields, ...options };
}
