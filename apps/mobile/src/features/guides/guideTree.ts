import type { GuideNode } from '@lutrin/lexicon';

export interface TreeNode extends GuideNode {
  /** From the guide down to the parent. */
  ancestors: TreeNode[];
  articleCount: number;
}

export interface GuideTree {
  nodes: TreeNode[];
  nodesById: Map<number, TreeNode>;
  articles: TreeNode[];
}

/** `guideNodes` must be in tree order. */
export function createGuideTree(guideNodes: GuideNode[]): GuideTree {
  const nodesById = new Map<number, TreeNode>();
  const nodes = guideNodes.map((guideNode) => {
    const parent = guideNode.parentId === null ? undefined : nodesById.get(guideNode.parentId);
    const node = {
      ...guideNode,
      ancestors: parent ? [...parent.ancestors, parent] : [],
      articleCount: 0,
    };
    nodesById.set(node.id, node);
    return node;
  });
  const articles = nodes.filter((node) => node.slug !== null);
  for (const ancestor of articles.flatMap((article) => article.ancestors)) ancestor.articleCount++;
  return { nodes, nodesById, articles };
}

export function listVisibleNodes({ nodes }: GuideTree, expandedIds: number[]): TreeNode[] {
  return nodes.filter((node) => node.ancestors.every(({ id }) => expandedIds.includes(id)));
}

export function formatBreadcrumb({ ancestors }: TreeNode): string {
  return ancestors.map(({ title }) => title).join(' › ');
}
