import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StackParamList } from '../../navigation';

interface SearchState {
  query: string;
  /** The entry shown beside the results on a tablet in landscape. */
  selection: StackParamList['Summary'] | null;
}

const initialState: SearchState = { query: '', selection: null };

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    setQuery(state, action: PayloadAction<string>) {
      state.query = action.payload;
    },
    setSelection(state, action: PayloadAction<SearchState['selection']>) {
      state.selection = action.payload;
    },
  },
  selectors: {
    selectQuery: (state) => state.query,
    selectSelection: (state) => state.selection,
  },
});

export const { setQuery, setSelection } = searchSlice.actions;
export const { selectQuery, selectSelection } = searchSlice.selectors;
