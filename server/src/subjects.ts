import {accounts} from './accounts';
import {cards} from './cards';
import {ledger} from './ledger';
import {notifications} from './notifications';
import {operator} from './operator';
import {payments} from './payments';
import type {Subject} from './subject';
import {wallet} from './wallet';

export const subjects: Subject[] = [
  accounts,
  cards,
  ledger,
  notifications,
  operator,
  payments,
  wallet,
];

export const jobs = subjects.flatMap(subject => subject.jobs ?? []);
export const commands = subjects.flatMap(subject => subject.commands ?? []);
