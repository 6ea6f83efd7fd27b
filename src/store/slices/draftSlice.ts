import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PaymentMethod } from '../../../domain/records/rider';
import { riderLeft } from '../riderLeft';

export interface SentCode {
  purpose: 'signIn' | 'changePhone';
  phone: string;
  challengeId: string;
  sentAt: number;
  /** The server's answer was lost, so the text may or may not come. */
  isUnconfirmed?: boolean;
}

/** What the rider has begun and not finished. */
interface Draft {
  planId: string | null;
  pickupPointId: string | null;
  /** The rider picked the point. Otherwise it was preselected for being near. */
  isPointChosen: boolean;
  /** Null is the earliest. */
  startAt: number | null;
  method: PaymentMethod;
  sentCode: SentCode | null;
}

const initialState: Draft = {
  planId: null,
  pickupPointId: null,
  isPointChosen: false,
  startAt: null,
  method: 'promptpay',
  sentCode: null,
};

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    draftChanged: (draft, { payload }: PayloadAction<Partial<Draft>>) => ({ ...draft, ...payload }),
  },
  extraReducers: (builder) =>
    // This also comes at every start without a rider, which a sign-in code must outlive.
    builder.addCase(riderLeft, ({ sentCode }) => ({
      ...initialState,
      sentCode: sentCode?.purpose === 'signIn' ? sentCode : null,
    })),
});

export const { draftChanged } = draftSlice.actions;
