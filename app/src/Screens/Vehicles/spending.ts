import {addMonths, type Day} from '@vms/core/calendar';
import type {ServiceRecord} from '@vms/core/garage/records';
import {sumCents} from '@vms/core/money';

export function spentOn(services: ServiceRecord[]): number {
  return sumCents(services.map(({cost_cents}) => cost_cents ?? 0));
}

export function spentInLastYear(services: ServiceRecord[], today: Day): number {
  const yearAgo = addMonths(today, -12);
  return spentOn(services.filter(({done_on}) => done_on > yearAgo));
}
