import {integer, shape} from '../api/fields';
import {serviceType} from '../api/payments';
import {MAX_CHARGE_CENTS} from '../money';

/** A bill that needs more codes than this is a slip of the finger. */
const MAX_BILL_PARTS = 40;

/** The clerk types the whole bill, in cents here. It may be more than one code can pay. */
export const saleForm = shape<{service: string; amount: number}>({
  service: serviceType,
  amount: integer.min(1).max(MAX_BILL_PARTS * MAX_CHARGE_CENTS),
});
