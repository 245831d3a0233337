import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { Column, VirtualList } from '../../components';
import { listVisibleNodes, type GuideTree, type TreeNode } from './guideTree';
import { ArticleRow, GuideRow, SectionRow } from './TreeRows';

export interface ArticleListProps {
  tree: GuideTree;
  selectedId: number | null;
  onSelect(articleId: number): void;
}

export function GuideTreeList({ tree, selectedId, onSelect }: ArticleListProps): ReactElement {
  const [expandedIds, setExpandedIds] = useState<number[]>([]);

  function renderNode(node: TreeNode): ReactElement {
    if (node.slug !== null)
      return (
        <ArticleRow
          node={node}
          isSelected={node.id === selectedId}
          onPress={() => onSelect(node.id)}
        />
      );
    const BranchRow = node.parentId === null ? GuideRow : SectionRow;
    return (
      <BranchRow
        node={node}
        isExpanded={expandedIds.includes(node.id)}
        onPress={() => setExpandedIds((ids) => xor(ids, [node.id]))}
      />
    );
  }

  return (
    <VirtualList
      data={listVisibleNodes(tree, expandedIds)}
      keyExtractor={(node) => String(node.id)}
      getItemType={(node) => node.ancestors.length}
      renderItem={({ item }) => <Column>{renderNode(item)}</Column>}
    />
  );
}
