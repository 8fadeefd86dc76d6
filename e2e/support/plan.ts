import type {Page} from 'playwright-core';
import {tap} from './actions';

/** From Home or Wallet. */
export const openPlan = (phone: Page) => tap(phone, /^Savings Plan/);

export const seeMonthlyAmount = (phone: Page, amount: string) =>
  phone
    .getByTestId('monthly-amount')
    .and(phone.getByText(amount, {exact: true}))
    .waitFor();
