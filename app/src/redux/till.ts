import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  advanceSale,
  NEW_SALE,
  type Sale,
  type SaleEvent,
} from '@vms/core/counter/sale';

export interface RefundAttempt {
  paymentId: string;
  idempotencyKey: string;
  amountCents: number;
  startedAt: number;
}

interface Till {
  sale: Sale;
  /** Refunds whose outcome is not known yet, by payment. */
  openRefunds: Record<string, RefundAttempt>;
}

const initialState: Till = {sale: NEW_SALE, openRefunds: {}};

/** What one shop phone has under way. Other phones on the account have their own. */
export const till = createSlice({
  name: 'till',
  initialState,
  reducers: {
    saleMoved(state, {payload}: PayloadAction<SaleEvent>) {
      state.sale = advanceSale(state.sale, payload);
    },
    refundStarted(state, {payload}: PayloadAction<RefundAttempt>) {
      state.openRefunds[payload.paymentId] = payload;
    },
    refundClosed(state, {payload: paymentId}: PayloadAction<string>) {
      delete state.openRefunds[paymentId];
    },
  },
});

export const {saleMoved, refundStarted, refundClosed} = till.actions;
