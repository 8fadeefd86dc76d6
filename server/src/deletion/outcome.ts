import type {DeletionOutcome} from '@vms/core/api/deletion';
import {onSnapshot} from '../ledger/snapshot';
import type {Services} from '../services';
import {readStanding} from './standing';
import type {DeletionRow} from './tables';

export async function outcomeOf(
  {db, clock, isTestMoney}: Services,
  deletion: DeletionRow,
): Promise<DeletionOutcome> {
  const {money} = await onSnapshot(db, tx =>
    readStanding(tx, deletion, clock.now()),
  );
  return {
    reference: deletion.user_id,
    ...money,
    deleted_at: deletion.requested_at.toISOString(),
    purge_at: deletion.purge_at.toISOString(),
    test_money: isTestMoney,
  };
}
