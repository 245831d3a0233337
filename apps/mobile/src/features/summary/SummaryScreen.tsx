import type { ReactElement } from 'react';
import { Screen, StackHeader } from '../../components';
import type { ScreenProps } from '../../navigation';
import { SummaryActions } from './SummaryActions';
import { SummaryView } from './SummaryView';
import { useSummary } from './useSummary';

export function SummaryScreen({ route, navigation }: ScreenProps<'Summary'>): ReactElement {
  const entry = useSummary(route.params.entryId).data?.entry;
  return (
    <Screen>
      <StackHeader title="">{entry && <SummaryActions entry={entry} />}</StackHeader>
      <SummaryView
        {...route.params}
        onSelectHomograph={(entryId) => navigation.setParams({ entryId, matchedForm: undefined })}
      />
    </Screen>
  );
}
