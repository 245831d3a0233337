import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, sizes, spacing } from '../../theme';
import { SummaryActions } from './SummaryActions';
import { SummaryView, type SummaryViewProps } from './SummaryView';
import { useSummary } from './useSummary';

/** The Summary beside a list, on a tablet in landscape. It adds no history item: each rotation mounts it. */
export function SummaryPane(props: SummaryViewProps): ReactElement {
  const styles = useStyles();
  const entry = useSummary(props.entryId).data?.entry;
  return (
    <>
      <View style={styles.actions}>{entry && <SummaryActions entry={entry} />}</View>
      <SummaryView {...props} />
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
