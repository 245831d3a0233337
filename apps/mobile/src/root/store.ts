import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { searchSlice } from '../features/search';
import { syncSlice } from '../features/sync';

export function createStore(): Store {
  return configureStore({ reducer: combineSlices(searchSlice, syncSlice) });
}
