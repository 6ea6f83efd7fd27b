import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { riderLeft } from '../riderLeft';

interface StarChange {
  stationId: string;
  isStarred: boolean;
}

interface Stars {
  /** The profile's stars with the unsaved changes made. */
  stationIds: string[];
  /** Made on this device, and not yet in the profile. Oldest first. */
  unsaved: StarChange[];
}

const initialState: Stars = { stationIds: [], unsaved: [] };

function withChange(stationIds: string[], { stationId, isStarred }: StarChange): string[] {
  const others = stationIds.filter((id) => id !== stationId);
  return isStarred ? [...others, stationId] : others;
}

export const starsSlice = createSlice({
  name: 'stars',
  initialState,
  reducers: {
    starChanged(state, { payload }: PayloadAction<StarChange>) {
      state.stationIds = withChange(state.stationIds, payload);
      state.unsaved = [...state.unsaved.filter(({ stationId }) => stationId !== payload.stationId), payload];
    },
    starSettled(state, { payload }: PayloadAction<StarChange>) {
      const at = state.unsaved.findIndex(
        ({ stationId, isStarred }) => stationId === payload.stationId && isStarred === payload.isStarred,
      );
      if (at >= 0) state.unsaved.splice(at, 1);
    },
    starsReceived(state, { payload }: PayloadAction<string[]>) {
      state.stationIds = state.unsaved.reduce(withChange, payload);
    },
  },
  extraReducers: (builder) => builder.addCase(riderLeft, () => initialState),
});

export const { starChanged, starSettled, starsReceived } = starsSlice.actions;
