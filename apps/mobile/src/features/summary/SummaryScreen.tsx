import { useEffect, type ReactElement } from 'react';
import { Screen, StackHeader } from '../../components';
import type { ScreenProps } from '../../navigation';
import { useRecordView } from '../history';
import { SummaryActions } from './SummaryActions';
import { SummaryView } from './SummaryView';
import { useSummary } from './useSummary';

export function SummaryScreen({ route, navigation }: ScreenProps<'Summary'>): ReactElement {
  const { entryId, query, recordedEntryId } = route.params;
  const entry = useSummary(entryId).data?.entry;
  const recordView = useRecordView();

  useEffect(() => {
    // `entry` is still the previous one while a new `entryId` loads.
    if (entry?.id === entryId && entryId !== recordedEntryId) recordView(entry, query);
  }, [entry, entryId, query, recordedEntryId, recordView]);

  return (
    <Screen>
      <StackHeader title="">{entry && <SummaryActions entry={entry} />}</StackHeader>
      <SummaryView
        {...route.params}
        onSelectHomograph={({ id }) =>
          navigation.setParams({ entryId: id, matchedForm: undefined })
        }
      />
    </Screen>
  );
}
