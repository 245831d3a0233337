import {
  DICTIONARY_NAMES,
  type DictionaryName,
  type Homograph,
  type Summary,
} from '@lutrin/lexicon';
import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ChipStrip, Column, QueryView, Skeleton, SkeletonBlock } from '../../components';
import { useMeasuredWidth } from '../../hooks';
import { useAppNavigation, type StackParamList } from '../../navigation';
import { createStyles, getColumnCount, sizes, spacing, useLayout } from '../../theme';
import { formatAlternative } from '../lookup';
import { DictionaryCard } from './DictionaryCard';
import { SummaryHeading } from './SummaryHeading';
import { useSummary } from './useSummary';

const MIN_CARD_WIDTH = 150;
const MAX_COLUMN_COUNT = 3;

/** The definitions take two cells, so that the eleven cards fill every row. */
function createRows(columnCount: number): DictionaryName[][] {
  const firstRowLength = Math.max(1, columnCount - 1);
  return [
    DICTIONARY_NAMES.slice(0, firstRowLength),
    ...chunk(DICTIONARY_NAMES.slice(firstRowLength), columnCount),
  ];
}

export type SummaryViewProps = StackParamList['Summary'] & {
  onSelectHomograph(homograph: Homograph): void;
};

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
  matchedForm,
  onSelectHomograph,
}: SummaryViewProps & { summary: Summary }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('summary');
  const navigation = useAppNavigation();
  const { fontScale, isShort } = useLayout();
  const [width, handleLayout] = useMeasuredWidth();
  const { entry, homographs, cards } = summary;

  const columnCount = getColumnCount(
    width - 2 * spacing.xl,
    MIN_CARD_WIDTH * fontScale,
    MAX_COLUMN_COUNT,
  );

  function renderCard(dictionary: DictionaryName): ReactElement {
    return (
      <DictionaryCard
        key={dictionary}
        dictionary={dictionary}
        card={cards[dictionary]}
        isLarge={columnCount === MAX_COLUMN_COUNT && !isShort}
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
            onChange={(id) =>
              onSelectHomograph(homographs.find((homograph) => homograph.id === id) ?? entry)
            }
          />
        </Column>
      )}
      <Column width="wideColumn" style={styles.grid}>
        {createRows(columnCount).map((row) => (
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
