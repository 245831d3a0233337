import type { SqlValue } from '@lutrin/lexicon';
import type { AppServices } from '../src/services';
import { createFakeServices } from './fakeServices';

type ContentService = Pick<AppServices, 'openContentDatabase'>;

/** Services whose content reads first wait for `gate` when a parameter contains `word`. */
export function gateReads(
  word: string,
  gate: () => Promise<void>,
  content: ContentService = createFakeServices(),
): ContentService {
  return {
    async openContentDatabase(onInstallStart) {
      const database = await content.openContentDatabase(onInstallStart);
      return {
        async getAll<Row>(sql: string, parameters: SqlValue[] = []) {
          if (parameters.join().includes(word)) await gate();
          return database.getAll<Row>(sql, parameters);
        },
      };
    },
  };
}
