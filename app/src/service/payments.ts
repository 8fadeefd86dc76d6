import {openDispute, withdrawDispute} from '@vms/core/api/disputes';
import {
  listPayoutPayments,
  listPayouts,
  readPayout,
  readShopBalance,
} from '@vms/core/api/payouts';
import {listPayments, readReceipt, readTakings} from '@vms/core/api/receipts';
import {defineMutation, definePagedQuery, defineQuery} from './api';

/** Invalidate this after a charge, a refund or a dispute. */
export const PAYMENTS_TAG = 'Payments';
const tags = [PAYMENTS_TAG];

export const useReceipt = defineQuery(readReceipt, tags).useQuery;
export const useOpenDispute = defineMutation(openDispute, tags).useMutation;
export const useWithdrawDispute = defineMutation(
  withdrawDispute,
  tags,
).useMutation;

export const useTakings = defineQuery(readTakings, tags).useQuery;
export const useLatestPayments = defineQuery(listPayments, tags).useQuery;
export const usePaymentPages = definePagedQuery(
  listPayments,
  tags,
).useInfiniteQuery;

export const useShopBalance = defineQuery(readShopBalance, tags).useQuery;
export const usePayout = defineQuery(readPayout, tags).useQuery;
export const usePayoutPages = definePagedQuery(
  listPayouts,
  tags,
).useInfiniteQuery;
export const usePayoutPaymentPages = definePagedQuery(
  listPayoutPayments,
  tags,
).useInfiniteQuery;
