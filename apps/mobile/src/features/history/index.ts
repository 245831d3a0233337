export { HistoryScreen } from './HistoryScreen';
export { useRecentEntries, useRecordView } from './hooks';
