import type { Group } from '@lutrin/lexicon';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, SectionLabel, VirtualList } from '../../../components';
import { createStyles, spacing } from '../../../theme';
import { SourceLine } from '../SourceLine';

interface PageListProps {
  /** Creating an element is cheap: only those in view are rendered. */
  rows: ReactElement[];
  sources: string[];
}

export function PageList({ rows, sources }: PageListProps): ReactElement {
  const styles = useStyles();
  return (
    <VirtualList
      data={rows}
      keyExtractor={(row) => String(row.key)}
      renderItem={({ item }) => <Column>{item}</Column>}
      ListHeaderComponent={<View style={styles.header} />}
      ListFooterComponent={<SourceLine sources={sources} />}
    />
  );
}

export function createGroupRows<Item>(
  groups: Group<Item>[],
  renderItem: (item: Item, key: string) => ReactElement,
): ReactElement[] {
  return groups.flatMap(({ heading, items }, groupIndex) => [
    ...(heading ? [<SectionLabel key={groupIndex} title={heading} />] : []),
    ...items.map((item, index) => renderItem(item, `${groupIndex}-${index}`)),
  ]);
}

const useStyles = createStyles(() => ({ header: { height: spacing.xs } }));
