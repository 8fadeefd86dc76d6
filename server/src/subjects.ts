import {accounts} from './accounts';
import {cards} from './cards';
import {deletion} from './deletion';
import {garage} from './garage';
import {history} from './history';
import {ledger} from './ledger';
import {notifications} from './notifications';
import {operator} from './operator';
import {payments} from './payments';
import {payouts} from './payouts';
import {places} from './places';
import {refunds} from './refunds';
import {roadside} from './roadside';
import {savings} from './savings';
import type {Subject} from './subject';
import {wallet} from './wallet';
import {weather} from './weather';

export const subjects: Subject[] = [
  accounts,
  cards,
  deletion,
  garage,
  history,
  ledger,
  notifications,
  operator,
  payments,
  payouts,
  places,
  refunds,
  roadside,
  savings,
  wallet,
  weather,
];

export const jobs = subjects.flatMap(subject => subject.jobs ?? []);
export const commands = subjects.flatMap(subject => subject.commands ?? []);
