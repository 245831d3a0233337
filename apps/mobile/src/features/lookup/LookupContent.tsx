import type { Entry, EntryRow } from '@lutrin/lexicon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  ChipStrip,
  Headword,
  IconButton,
  QueryView,
  RowsSkeleton,
  SectionLabel,
  WordRow,
} from '../../components';
import { createStyles, spacing } from '../../theme';
import { formatAlternative } from './formatAlternative';
import { LookupCard, type LookupActions } from './LookupCard';
import { useOpenLookup, type LookupTarget } from './lookupContext';
import { useLookupQuery } from './useLookupQuery';

interface LookupContentProps extends LookupActions {
  target: LookupTarget;
}

export function LookupContent({ target, ...actions }: LookupContentProps): ReactElement {
  const query = useLookupQuery(target);
  return (
    <QueryView query={query} skeleton={<RowsSkeleton rowCount={2} lineCount={2} />}>
      {({ results, suggestions, token }) =>
        results[0] ? (
          <Candidates firstEntry={results[0]} entries={results} {...actions} />
        ) : (
          <UnknownWord word={token} suggestions={suggestions} onClose={actions.onClose} />
        )
      }
    </QueryView>
  );
}

interface CandidatesProps extends LookupActions {
  firstEntry: Entry;
  entries: Entry[];
}

function Candidates({ firstEntry, entries, ...actions }: CandidatesProps): ReactElement {
  const { t } = useTranslation('lookup');
  const [selectedEntry, setSelectedEntry] = useState<Entry>();
  const entry = entries.find((candidate) => candidate === selectedEntry) ?? firstEntry;
  return (
    <LookupCard entry={entry} {...actions}>
      {entries.length > 1 && (
        <ChipStrip
          accessibilityLabel={t('candidates')}
          options={entries.map((candidate) => ({
            value: candidate.id,
            label: formatAlternative(candidate, firstEntry.lemma),
          }))}
          value={entry.id}
          onChange={(id) => setSelectedEntry(entries.find((candidate) => candidate.id === id))}
        />
      )}
    </LookupCard>
  );
}

interface UnknownWordProps {
  word: string;
  suggestions: EntryRow[];
  onClose(): void;
}

function UnknownWord({ word, suggestions, onClose }: UnknownWordProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['lookup', 'common']);
  const openLookup = useOpenLookup();
  return (
    <View style={styles.unknownWord}>
      <View style={styles.titleRow}>
        <Headword text={word} variant="cardWord" style={styles.title} />
        <IconButton icon="close" accessibilityLabel={t('common:close')} onPress={onClose} />
      </View>
      <AppText color="textSecondary">{t('noEntry')}</AppText>
      {suggestions.length > 0 && <SectionLabel title={t('suggestions')} />}
      {suggestions.map(({ id, lemma, category }) => (
        <WordRow
          key={id}
          title={lemma}
          category={category}
          onPress={() => openLookup({ entryId: id })}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  unknownWord: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xxl },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
}));
