import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { NO_FILTERS, type Filters } from '../../../domain/stations/filters';
import { riderLeft } from '../riderLeft';

const MAX_RECENT_SEARCHES = 8;

interface FinderState {
  filters: Filters;
  view: 'map' | 'list';
  recentSearches: string[];
}

const initialState: FinderState = { filters: NO_FILTERS, view: 'map', recentSearches: [] };

export const finderSlice = createSlice({
  name: 'finder',
  initialState,
  reducers: {
    filtersSet(state, { payload }: PayloadAction<Partial<Filters>>) {
      Object.assign(state.filters, payload);
    },
    viewChosen(state, { payload }: PayloadAction<FinderState['view']>) {
      state.view = payload;
    },
    searchUsed(state, { payload }: PayloadAction<string>) {
      const others = state.recentSearches.filter((recent) => recent.toLowerCase() !== payload.toLowerCase());
      state.recentSearches = [payload, ...others].slice(0, MAX_RECENT_SEARCHES);
    },
    recentSearchesCleared(state) {
      state.recentSearches = [];
    },
  },
  extraReducers: (builder) => builder.addCase(riderLeft, () => initialState),
});

export const { filtersSet, viewChosen, searchUsed, recentSearchesCleared } = finderSlice.actions;
