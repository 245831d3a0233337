export { EntryActions } from './EntryActions';
export { SummaryPane } from './SummaryPane';
export { SummaryScreen } from './SummaryScreen';
export { useSummary } from './useSummary';
