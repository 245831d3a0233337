export { SearchScreen } from './SearchScreen';
export { searchSlice } from './searchSlice';
