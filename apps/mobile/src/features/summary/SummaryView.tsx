import { DICTIONARY_NAMES, type DictionaryName, type Summary } from '@lutrin/lexicon';
import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ChipStrip, Column, QueryView, Skeleton, SkeletonBlock } from '../../components';
import { useMeasuredWidth } from '../../hooks';
import { useAppNavigation, type StackParamList } from '../../navigation';
import { createStyles, getColumnCount, sizes, spacing, useLayout } from '../../theme';
import { useRecordView } from '../history';
import { formatAlternative } from '../lookup';
import { DictionaryCard } from './DictionaryCard';
import { SummaryHeading } from './SummaryHeading';
import { useSummary } from './useSummary';

const MIN_CARD_WIDTH = 150;
const [LEADING_DICTIONARY, ...OTHER_DICTIONARIES] = DICTIONARY_NAMES;

type SummaryViewProps = StackParamList['Summary'] & { onSelectHomograph(entryId: number): void };

export function SummaryView(props: SummaryViewProps): ReactElement {
  const query = useSummary(props.entryId);
  const skeleton = (
    <Skeleton>
      <SkeletonBlock width="50%" height={sizes.field} />
      {DICTIONARY_NAMES.slice(0, 4).map((name) => (
        <SkeletonBlock key={name} height={sizes.stateRing} />
      ))}
    </Skeleton>
  );
  return (
    <QueryView query={query} skeleton={skeleton}>
      {(summary) => <LoadedSummary {...props} summary={summary} />}
    </QueryView>
  );
}

function LoadedSummary({
  summary,
  query,
  matchedForm,
  onSelectHomograph,
}: SummaryViewProps & { summary: Summary }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('summary');
  const navigation = useAppNavigation();
  const { fontScale } = useLayout();
  const [width, handleLayout] = useMeasuredWidth();
  const { entry, homographs, cards } = summary;
  useRecordView(entry, query);
  const fittingCount = getColumnCount(width - 2 * spacing.xl, MIN_CARD_WIDTH * fontScale, 5);
  // Wide screens get wider cards, not only more of them.
  const columnCount = fittingCount <= 2 ? fittingCount : fittingCount - 1;

  function renderCard(dictionary: DictionaryName): ReactElement {
    return (
      <DictionaryCard
        key={dictionary}
        dictionary={dictionary}
        card={cards[dictionary]}
        onPress={() =>
          navigation.push('Dictionary', { entryId: entry.id, dictionary, matchedForm })
        }
      />
    );
  }

  return (
    <ScrollView
      onLayout={handleLayout}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      <SummaryHeading entry={entry} />
      {homographs.length > 1 && (
        <Column width="wideColumn" style={styles.homographs}>
          <ChipStrip
            accessibilityLabel={t('homographs')}
            options={homographs.map((homograph) => ({
              value: homograph.id,
              label: formatAlternative(homograph, entry.lemma),
            }))}
            value={entry.id}
            onChange={onSelectHomograph}
          />
        </Column>
      )}
      <Column width="wideColumn" style={styles.grid}>
        {[[LEADING_DICTIONARY], ...chunk(OTHER_DICTIONARIES, columnCount)].map((row) => (
          <View key={row[0]} style={styles.row}>
            {row.map(renderCard)}
          </View>
        ))}
      </Column>
    </ScrollView>
  );
}

const useStyles = createStyles(() => ({
  content: { paddingBottom: spacing.xxl },
  homographs: { paddingHorizontal: 0 },
  grid: { gap: spacing.sm, marginTop: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
}));
