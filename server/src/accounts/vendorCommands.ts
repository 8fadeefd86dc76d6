import {VENDOR_STATUSES, type VendorStatus} from '@vms/core/api/accounts';
import {email, oneOf, shape} from '@vms/core/api/fields';
import type {Db} from '../database/tables';
import {PlainError} from '../lib/plainError';
import {recordAction} from '../operator/audit';
import {operatorCommand, type OperatorCommand} from '../operator/command';
import {textTable} from '../operator/table';

export interface VendorListing {
  id: string;
  email: string | null;
  business_name: string;
  status: VendorStatus;
  email_proved: boolean;
}

function selectVendors(db: Db) {
  return db
    .selectFrom('vendors')
    .innerJoin('users', 'users.id', 'vendors.id')
    .select(['vendors.id', 'email', 'business_name', 'status'])
    .select(row =>
      row('email_proved_at', 'is not', null)
        .$castTo<boolean>()
        .as('email_proved'),
    )
    .where('deleted_at', 'is', null);
}

export async function findVendor(
  db: Db,
  address: string,
): Promise<VendorListing> {
  const vendor = await selectVendors(db)
    .where('email', '=', address)
    .executeTakeFirst();
  if (!vendor) throw new PlainError(`No shop has the email ${address}.`);
  return vendor;
}

const listVendors = operatorCommand({
  name: 'vendors list',
  summary: 'List shops, oldest first',
  usage: {'--status <status>': VENDOR_STATUSES.join(', ')},
  input: shape<{status?: VendorStatus}>({
    status: oneOf(VENDOR_STATUSES).optional(),
  }),
  run: ({db}, {status}): Promise<VendorListing[]> =>
    selectVendors(db)
      .where('status', 'in', status ? [status] : VENDOR_STATUSES)
      .orderBy('vendors.id')
      .execute(),
  print: vendors =>
    textTable(
      ['EMAIL', 'SHOP', 'STATUS'],
      vendors.map(vendor => [
        vendor.email,
        vendor.business_name,
        vendor.status,
      ]),
      'No shops.',
    ),
});

function statusCommand(
  name: string,
  status: VendorStatus,
  summary: string,
): OperatorCommand {
  return operatorCommand({
    name,
    summary,
    usage: {'<email>': "the shop's sign-in address"},
    input: shape<{email: string}>({email}),
    run: ({db, clock, isTestMoney}, input): Promise<VendorListing> =>
      db.transaction().execute(async tx => {
        const vendor = await findVendor(tx, input.email);
        if (status === 'approved' && !isTestMoney && !vendor.email_proved) {
          throw new PlainError(
            `${input.email} must sign in with an emailed code before the shop can hold money.`,
          );
        }
        await tx
          .updateTable('vendors')
          .set({status})
          .where('id', '=', vendor.id)
          .execute();
        await recordAction(tx, clock.now(), name, vendor.id, {
          was: vendor.status,
        });
        return {...vendor, status};
      }),
    print: vendor =>
      `${vendor.business_name} (${vendor.email}) is ${vendor.status}.`,
  });
}

export const vendorCommands = [
  listVendors,
  statusCommand('vendors approve', 'approved', 'Let a shop take payments'),
  statusCommand(
    'vendors suspend',
    'suspended',
    'Stop a shop from taking payments',
  ),
];
