import { getDictionaryPage, type DictionaryName } from '@lutrin/lexicon';
import { memo, type ComponentType, type ReactElement } from 'react';
import { QueryView, RowsSkeleton } from '../../components';
import { useContentQuery } from '../../services';
import { AnagramsView } from './views/AnagramsView';
import { ConjugationPageView } from './views/ConjugationPageView';
import { CooccurrencesView } from './views/CooccurrencesView';
import { DefinitionsView } from './views/DefinitionsView';
import { EtymologyView } from './views/EtymologyView';
import { ExpressionsView } from './views/ExpressionsView';
import { FamilyView } from './views/FamilyView';
import { AnalogiesView, SenseWordsView } from './views/LinkedWordsView';
import { QuotationsView } from './views/QuotationsView';
import type { ViewProps } from './views/viewProps';

const VIEWS: { [Name in DictionaryName]: ComponentType<ViewProps<Name>> } = {
  definitions: DefinitionsView,
  expressions: ExpressionsView,
  synonyms: SenseWordsView,
  antonyms: SenseWordsView,
  cooccurrences: CooccurrencesView,
  conjugation: ConjugationPageView,
  analogies: AnalogiesView,
  family: FamilyView,
  quotations: QuotationsView,
  etymology: EtymologyView,
  anagrams: AnagramsView,
};

type PageViewProps<Name extends DictionaryName> = Omit<ViewProps<Name>, 'page'> & {
  dictionary: Name;
};

function PageView<Name extends DictionaryName>({
  dictionary,
  entry,
  matchedForm,
}: PageViewProps<Name>): ReactElement {
  const query = useContentQuery(['page', entry.id, dictionary], (database) =>
    getDictionaryPage(database, entry.id, dictionary),
  );
  const DictionaryView: ComponentType<ViewProps<Name>> = VIEWS[dictionary];
  return (
    <QueryView query={query} skeleton={<RowsSkeleton lineCount={3} />}>
      {(page) => <DictionaryView page={page} entry={entry} matchedForm={matchedForm} />}
    </QueryView>
  );
}

export const DictionaryPageView = memo(PageView);
