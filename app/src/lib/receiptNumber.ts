import {inGroupsOfFour, normalizeCode} from '@vms/core/payCode';

export function formatReceiptNumber(receiptNumber: string): string {
  return inGroupsOfFour(normalizeCode(receiptNumber), '-');
}
