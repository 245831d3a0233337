import { getEntries, lookupToken, type TokenLookup } from '@lutrin/lexicon';
import type { UseQueryResult } from '@tanstack/react-query';
import { useContentQuery } from '../../services';
import type { LookupTarget } from './lookupContext';

export function useLookupQuery(target: LookupTarget): UseQueryResult<TokenLookup> {
  return useContentQuery(
    ['lookup', target],
    async (database) =>
      'token' in target
        ? lookupToken(database, target.token)
        : { results: await getEntries(database, [target.entryId]), suggestions: [] },
    { keepsPreviousData: true },
  );
}
