import { z } from 'zod';
import type { ContentDatabase } from '../openDatabase';

export type Handler = (database: ContentDatabase, request: unknown) => Promise<object>;

/** Returns a handler that validates the request's `fields` before calling `handle`. */
export function defineHandler<Fields extends z.ZodRawShape>(
  fields: Fields,
  handle: (database: ContentDatabase, request: z.output<z.ZodObject<Fields>>) => Promise<object>,
): Handler {
  const schema = z.object(fields);
  return (database, request) => handle(database, schema.parse(request));
}
