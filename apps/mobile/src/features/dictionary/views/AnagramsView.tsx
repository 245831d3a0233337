import type { ReactElement } from 'react';
import { WordRow } from '../../../components';
import { useOpenLookup } from '../../lookup';
import { PageList } from './PageList';
import type { ViewProps } from './viewProps';

export function AnagramsView({ page }: ViewProps<'anagrams'>): ReactElement {
  const openLookup = useOpenLookup();
  const rows = page.words.map(({ id, lemma, category, definition }) => (
    <WordRow
      key={id}
      title={lemma}
      category={category}
      description={definition}
      onPress={() => openLookup({ entryId: id })}
    />
  ));
  return <PageList rows={rows} sources={page.sources} />;
}
