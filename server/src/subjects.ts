import {accounts} from './accounts';
import {cards} from './cards';
import {ledger} from './ledger';
import {notifications} from './notifications';
import {operator} from './operator';
import {payments} from './payments';
import {payouts} from './payouts';
import {refunds} from './refunds';
import type {Subject} from './subject';
import {wallet} from './wallet';

export const subjects: Subject[] = [
  accounts,
  cards,
  ledger,
  notifications,
  operator,
  payments,
  payouts,
  refunds,
  wallet,
];

export const jobs = subjects.flatMap(subject => subject.jobs ?? []);
export const commands = subjects.flatMap(subject => subject.commands ?? []);
