import {listWalletTxns, readWallet} from '@vms/core/api/wallet';
import {definePagedQuery, defineQuery} from './api';

/** Invalidate this after anything that moves the driver's money. */
export const WALLET_TAG = 'Wallet';
export const WALLET_TXNS_TAG = 'WalletTxns';

export const walletQuery = defineQuery(readWallet, [WALLET_TAG]);
export const useWallet = walletQuery.useQuery;
export const useLatestTxns = defineQuery(listWalletTxns, [
  WALLET_TAG,
  WALLET_TXNS_TAG,
]).useQuery;
export const useTxnPages = definePagedQuery(listWalletTxns, [
  WALLET_TAG,
  WALLET_TXNS_TAG,
]).useInfiniteQuery;
