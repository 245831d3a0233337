import { listGuideNodes } from '@lutrin/lexicon';
import type { UseQueryResult } from '@tanstack/react-query';
import { useContentQuery } from '../../services';
import { createGuideTree, type GuideTree } from './guideTree';

export function useGuideTree(): UseQueryResult<GuideTree> {
  return useContentQuery(['guideTree'], async (database) =>
    createGuideTree(await listGuideNodes(database)),
  );
}
