export { DictionaryScreen } from './DictionaryScreen';
export { SourcesScreen } from './SourcesScreen';
