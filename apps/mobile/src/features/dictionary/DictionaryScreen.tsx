import { DICTIONARY_NAMES, type DictionaryName, type Summary } from '@lutrin/lexicon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ChipStrip,
  PageTurner,
  QueryView,
  RowsSkeleton,
  Screen,
  StackHeader,
} from '../../components';
import type { ScreenProps } from '../../navigation';
import { borderWidths, createStyles, spacing } from '../../theme';
import { EntryActions, useSummary } from '../summary';
import { DictionaryPageView } from './DictionaryPageView';

export function DictionaryScreen({ route }: ScreenProps<'Dictionary'>): ReactElement {
  const { entryId, dictionary, matchedForm } = route.params;
  const query = useSummary(entryId);
  const entry = query.data?.entry;
  return (
    <Screen>
      <StackHeader title={entry?.lemma ?? ''} isWord>
        {entry && <EntryActions entry={entry} />}
      </StackHeader>
      <QueryView query={query} skeleton={<RowsSkeleton lineCount={3} />}>
        {(summary) => (
          <Pages summary={summary} initialDictionary={dictionary} matchedForm={matchedForm} />
        )}
      </QueryView>
    </Screen>
  );
}

interface PagesProps {
  summary: Summary;
  initialDictionary: DictionaryName;
  matchedForm?: string;
}

function Pages({
  summary: { entry, cards },
  initialDictionary,
  matchedForm,
}: PagesProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['dictionary', 'common']);
  const dictionaries = DICTIONARY_NAMES.filter((name) => cards[name].count > 0);
  const [index, setIndex] = useState(Math.max(0, dictionaries.indexOf(initialDictionary)));

  function renderPage(pageIndex: number): ReactElement | undefined {
    const dictionary = dictionaries[pageIndex];
    return (
      dictionary && (
        <DictionaryPageView entry={entry} dictionary={dictionary} matchedForm={matchedForm} />
      )
    );
  }

  return (
    <>
      <View style={styles.strip}>
        <ChipStrip
          accessibilityLabel={t('strip')}
          options={dictionaries.map((name, value) => ({
            value,
            label: t(`common:dictionaries.${name}`),
            count: cards[name].count,
          }))}
          value={index}
          onChange={setIndex}
        />
      </View>
      <PageTurner
        index={index}
        pageCount={dictionaries.length}
        onIndexChange={setIndex}
        renderPage={renderPage}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: {
    paddingBottom: spacing.xs,
    borderBottomWidth: borderWidths.thin,
    borderBottomColor: colors.border,
  },
}));
