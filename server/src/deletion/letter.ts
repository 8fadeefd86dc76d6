import type {DeletionMoney} from '@vms/core/api/deletion';
import {formatMoney} from '@vms/core/money';
import type {Services} from '../services';
import {changeDeletion} from './account';
import type {DeletionRow} from './tables';

const SENTENCES: Record<keyof DeletionMoney, (amount: string) => string> = {
  refunded_cents: amount =>
    `We refunded ${amount} to the card that it came from. Your bank may take several days to show it.`,
  on_its_way_cents: amount =>
    `${amount} is on its way to your card. We will write again when that is confirmed or refused.`,
  owed_cents: amount =>
    `We owe you ${amount}, which could not be sent automatically. We will contact you at this address to pay it, and keep the address, encrypted, until then.`,
  settled_cents: amount => `We have paid you ${amount} that we owed.`,
  undecided_cents: amount =>
    `A payment of ${amount} was still under way. If it goes through, that money is returned to you too.`,
};

function letterText(
  {user_id}: DeletionRow,
  money: DeletionMoney,
  isTestMoney: boolean,
): string {
  const news = (Object.keys(SENTENCES) as (keyof DeletionMoney)[])
    .filter(figure => money[figure] > 0)
    .map(figure => SENTENCES[figure](formatMoney(money[figure])));
  return [
    'Your Vehicle Maintenance Savings account is deleted.',
    ...news,
    ...(isTestMoney && news.length > 0 ? ['All of this is test money.'] : []),
    `Your reference is ${user_id}.`,
  ].join('\n\n');
}

/** Mails the person their figures whenever those have changed. A crash may repeat a mail, but never loses one. */
export async function tellPerson(
  {db, mail, vault, isTestMoney}: Services,
  deletion: DeletionRow,
  money: DeletionMoney,
): Promise<void> {
  const {user_id, sealed_contact} = deletion;
  const told = JSON.stringify(money);
  if (!sealed_contact || told === deletion.told) return;
  await mail.send({
    to: vault.open(sealed_contact, user_id),
    subject:
      deletion.told === null
        ? 'Your account is deleted'
        : 'News of the money from your deleted account',
    text: letterText(deletion, money, isTestMoney),
  });
  await changeDeletion(db, user_id, {told});
}
