import { z } from 'zod';
import type { ContentDatabase } from '../openDatabase';
import { HANDLERS } from './handlers';

const REQUEST_SCHEMA = z.looseObject({ operation: z.enum(Object.keys(HANDLERS)) });

async function dispatchRequest(
  database: ContentDatabase,
  line: string,
): Promise<object | undefined> {
  try {
    const request = REQUEST_SCHEMA.parse(JSON.parse(line));
    return await HANDLERS[request.operation]?.(database, request);
  } catch (error) {
    if (error instanceof z.ZodError)
      return { error: 'invalidRequest', message: z.prettifyError(error) };
    if (error instanceof SyntaxError) return { error: 'invalidRequest', message: error.message };
    throw error;
  }
}

/** Answers one line of JSON. An invalid request gets an `error`, so that the next lines are still served. */
export async function answerRequest(
  database: ContentDatabase,
  line: string,
): Promise<Record<string, unknown>> {
  const startTime = performance.now();
  const response = await dispatchRequest(database, line);
  return { ...response, durationMs: Number((performance.now() - startTime).toFixed(3)) };
}
