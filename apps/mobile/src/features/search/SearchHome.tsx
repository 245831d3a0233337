import type { EntryRow } from '@lutrin/lexicon';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useDispatch } from 'react-redux';
import { Column, SectionLabel, WordRow } from '../../components';
import { createStyles, spacing } from '../../theme';
import { WordOfTheDay } from '../discoveries';
import { useRecentEntries } from '../history';
import { setQuery } from './searchSlice';

const TIP_NAMES = ['inflection', 'sound', 'wildcard', 'meaning'] as const;

interface SearchHomeProps {
  onSelect(row: EntryRow): void;
}

/** What the empty search field shows. */
export const SearchHome = memo(function SearchHome({ onSelect }: SearchHomeProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('search');
  const dispatch = useDispatch();
  const { data: entries = [], isPending } = useRecentEntries();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <Column>
        <WordOfTheDay onSelect={onSelect} style={styles.wordOfTheDay} />
        {entries.length > 0 && <SectionLabel title={t('recent')} />}
        {entries.map((entry) => (
          <WordRow
            key={entry.id}
            title={entry.lemma}
            category={entry.category}
            description={entry.definition}
            onPress={() => onSelect(entry)}
          />
        ))}
        {!isPending && entries.length === 0 && (
          <>
            <SectionLabel title={t('tipsTitle')} />
            {TIP_NAMES.map((name) => (
              <WordRow
                key={name}
                title={t(`tips.${name}.query`)}
                description={t(`tips.${name}.description`)}
                onPress={() => dispatch(setQuery(t(`tips.${name}.query`)))}
              />
            ))}
          </>
        )}
      </Column>
    </ScrollView>
  );
});

const useStyles = createStyles(() => ({
  content: { paddingBottom: spacing.xxl },
  wordOfTheDay: { marginTop: spacing.sm },
}));
