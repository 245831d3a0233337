import {
  conjugateVerb,
  describeVerb,
  getOptionsShowingForm,
  type ConjugationTense,
  type VerbProfile,
} from '@lutrin/lexicon';
import chunk from 'lodash/chunk';
import times from 'lodash/times';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Column, SectionLabel, VirtualList } from '../../components';
import { useMeasuredWidth } from '../../hooks';
import { createStyles, getColumnCount, spacing, useLayout } from '../../theme';
import { TappableText } from '../lookup';
import { AgreementRulesLink } from './AgreementRulesLink';
import { ConjugationControls } from './ConjugationControls';
import { TenseCard } from './TenseCard';

const MIN_CARD_WIDTH = 290;
const MAX_COLUMN_COUNT = 3;

interface ConjugationViewProps {
  profile: VerbProfile;
  matchedForm?: string;
  footer: ReactElement;
}

/** A mood's title, or one row of its tenses. */
type Row = string | ConjugationTense[];

export function ConjugationView({
  profile,
  matchedForm,
  footer,
}: ConjugationViewProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useLayout();
  const [width, handleLayout] = useMeasuredWidth();
  const [options, setOptions] = useState(() => getOptionsShowingForm(profile, matchedForm));
  const table = useMemo(() => conjugateVerb(profile, options), [profile, options]);
  const columnCount = getColumnCount(width, MIN_CARD_WIDTH * fontScale, MAX_COLUMN_COUNT);
  const rows = table.moods.flatMap(({ title, tenses }): Row[] => [
    title,
    ...chunk(tenses, columnCount),
  ]);

  const header = (
    <Column width="wideColumn" style={styles.header}>
      <TappableText
        text={describeVerb(profile)}
        variant="excerpt"
        color="textSecondary"
        style={styles.note}
      />
      <ConjugationControls
        profile={profile}
        options={table.options}
        onChange={(change) => setOptions((current) => ({ ...current, ...change }))}
      />
      <AgreementRulesLink options={table.options} />
    </Column>
  );

  function renderRow(row: Row): ReactElement {
    if (typeof row === 'string') return <SectionLabel title={row} />;
    return (
      <View style={styles.row}>
        {times(columnCount, (index) => {
          const tense = row[index];
          return (
            <View key={index} style={styles.cell}>
              {tense && <TenseCard tense={tense} matchedForm={matchedForm} />}
            </View>
          );
        })}
      </View>
    );
  }

  return (
    <View style={styles.root} onLayout={handleLayout}>
      <VirtualList
        data={rows}
        getItemType={(row) => typeof row}
        renderItem={({ item }) => <Column width="wideColumn">{renderRow(item)}</Column>}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  root: { flex: 1 },
  header: { paddingTop: spacing.lg, marginBottom: -spacing.md },
  note: { marginBottom: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.sm },
  cell: { flex: 1 },
}));
