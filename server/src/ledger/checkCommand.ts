import {shape} from '@vms/core/api/fields';
import {formatMoney} from '@vms/core/money';
import {recordAction} from '../operator/audit';
import {operatorCommand} from '../operator/command';
import {factList} from '../operator/table';
import {checkBooks, type BooksReport} from './check';

function verdict({difference_count, differences}: BooksReport): string[] {
  if (difference_count === 0) return ['The books balance.'];
  const unnamed = difference_count - differences.length;
  return [
    `The books do NOT balance. Differences: ${difference_count}`,
    ...differences.map(({subject, id, problem}) =>
      [subject, id, problem].filter(Boolean).join(' '),
    ),
    ...(unnamed > 0 ? [`... and ${unnamed} more`] : []),
  ];
}

export const checkCommand = operatorCommand({
  name: 'books check',
  summary:
    'Recompute every balance from the entries and name any difference; exits 0 only if the books balance',
  input: shape<object>({}),
  async run({db, clock}) {
    const report = await checkBooks(db);
    await recordAction(db, clock.now(), 'books check', null, {
      entry_count: report.entry_count,
      difference_count: report.difference_count,
    });
    return report;
  },
  print: report =>
    [
      factList({
        Entries: report.entry_count,
        'Card money in': formatMoney(report.card_in_cents),
        'Card refunds': formatMoney(report.card_refund_cents),
        'Paid out': formatMoney(report.payout_cents),
        'In wallets': formatMoney(report.wallet_cents),
        'Owed to shops': formatMoney(report.shop_cents),
      }),
      ...verdict(report),
    ].join('\n'),
  isFailure: report => !report.is_balanced,
});
