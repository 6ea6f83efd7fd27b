import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PaymentMethod } from '../../../domain/records/rider';
import { riderLeft } from '../riderLeft';

interface Draft {
  planId: string | null;
  pickupPointId: string | null;
  /** Null is now. */
  startAt: number | null;
  method: PaymentMethod;
}

const initialState: Draft = { planId: null, pickupPointId: null, startAt: null, method: 'promptpay' };

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    draftChanged: (draft, { payload }: PayloadAction<Partial<Draft>>) => ({ ...draft, ...payload }),
  },
  extraReducers: (builder) => builder.addCase(riderLeft, () => initialState),
});

export const { draftChanged } = draftSlice.actions;
