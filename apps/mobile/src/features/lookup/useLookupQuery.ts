import { getEntries, lookupToken, type TokenLookup } from '@lutrin/lexicon';
import type { UseQueryResult } from '@tanstack/react-query';
import { useContentQuery } from '../../services';
import type { LookupTarget } from './lookupContext';

/** The result carries its `token`, since it stays on screen while the next target loads. */
export function useLookupQuery(
  target: LookupTarget,
): UseQueryResult<TokenLookup & { token: string }> {
  return useContentQuery(
    ['lookup', target],
    async (database) =>
      'token' in target
        ? { ...(await lookupToken(database, target.token)), token: target.token }
        : { results: await getEntries(database, [target.entryId]), suggestions: [], token: '' },
    { keepsPreviousData: true },
  );
}
