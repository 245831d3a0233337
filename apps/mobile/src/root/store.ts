import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { searchSlice } from '../features/search';

export function createStore(): Store {
  return configureStore({ reducer: combineSlices(searchSlice) });
}
