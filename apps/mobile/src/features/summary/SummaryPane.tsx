import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { StackParamList } from '../../navigation';
import { createStyles, sizes, spacing } from '../../theme';
import { SummaryActions } from './SummaryActions';
import { SummaryView } from './SummaryView';
import { useSummary } from './useSummary';

/** The Summary beside a list, on a tablet in landscape. Give it a `key` for each selection. */
export function SummaryPane(selection: StackParamList['Summary']): ReactElement {
  const styles = useStyles();
  const [entryId, setEntryId] = useState(selection.entryId);
  const entry = useSummary(entryId).data?.entry;
  return (
    <>
      <View style={styles.actions}>{entry && <SummaryActions entry={entry} />}</View>
      <SummaryView {...selection} entryId={entryId} onSelectHomograph={setEntryId} />
    </>
  );
}

const useStyles = createStyles(() => ({
  actions: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
  },
}));
