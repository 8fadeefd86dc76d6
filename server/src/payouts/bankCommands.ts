import {email, oneOf, shape, text} from '@vms/core/api/fields';
import {formatMoney} from '@vms/core/money';
import Joi from 'joi';
import {v7 as uuidv7} from 'uuid';
import {findVendor} from '../accounts/vendorCommands';
import {recordAction} from '../operator/audit';
import {operatorCommand} from '../operator/command';
import {factList} from '../operator/table';
import {isRoutingNumber, type BankAccount, type PayingBank} from './nacha';
import {savedPayingBank} from './payingBank';
import {lockShops, shopBalance} from './shopBooks';

/** Copied from a cheque or a letter, so spaces and dashes are dropped. The message never quotes it. */
function bankNumber(
  must: string,
  isValid: (number: string) => boolean,
): Joi.StringSchema {
  return Joi.string().custom((typed: string, helpers) => {
    const number = typed.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
    return isValid(number)
      ? number
      : helpers.message({custom: `{{#label}} must ${must}`});
  });
}

const routing = bankNumber(
  'be 9 digits that end in the right check digit',
  isRoutingNumber,
);
const EMAIL_USAGE = {'<email>': "the shop's sign-in address"};

const setShopBank = operatorCommand({
  name: 'vendors set-bank',
  summary: "Set the account that a shop's payouts go to",
  usage: {
    ...EMAIL_USAGE,
    '--routing <number>': "the shop's routing number (required)",
    '--account <number>': "the shop's account number (required)",
    '--type <type>': 'checking (the default) or savings',
    '--holder <name>': "the name on the account (default: the shop's name)",
  },
  input: shape<{email: string; holder?: string} & Omit<BankAccount, 'holder'>>({
    email,
    routing,
    account: bankNumber('be 4 to 17 digits or letters', number =>
      /^(?!0+$)[0-9A-Z]{4,17}$/.test(number),
    ),
    type: oneOf(['checking', 'savings']).default('checking').optional(),
    holder: text(100).optional(),
  }),
  run: ({db, clock, vault}, {email: address, holder, ...numbers}) =>
    db.transaction().execute(async tx => {
      const vendor = await findVendor(tx, address);
      await lockShops(tx, [vendor.id]);
      const account: BankAccount = {
        ...numbers,
        holder: holder ?? vendor.business_name,
      };
      const row = {
        id: uuidv7(),
        sealed: vault.seal(JSON.stringify(account), vendor.id),
        last4: account.account.slice(-4),
        has_bounced: false,
      };
      await tx
        .insertInto('bank_accounts')
        .values({vendor_id: vendor.id, ...row})
        .onConflict(conflict => conflict.column('vendor_id').doUpdateSet(row))
        .execute();
      await recordAction(tx, clock.now(), 'vendors set-bank', vendor.id, {
        last4: row.last4,
      });
      return {...vendor, bank_last4: row.last4};
    }),
  print: vendor =>
    `Payouts to ${vendor.business_name} now go to the account ending ${vendor.bank_last4}.`,
});

const showShop = operatorCommand({
  name: 'vendors show',
  summary: 'Show a shop and where its money stands',
  usage: EMAIL_USAGE,
  input: shape<{email: string}>({email}),
  async run({db, clock}, input) {
    const vendor = await findVendor(db, input.email);
    return {...vendor, ...(await shopBalance(db, vendor.id, clock.now()))};
  },
  print: shop =>
    factList({
      Shop: shop.business_name,
      Id: shop.id,
      Status: shop.status,
      'Bank account': shop.bank_last4 ? `ending ${shop.bank_last4}` : 'needed',
      Balance: formatMoney(shop.balance_cents),
      Held: formatMoney(shop.held_cents),
      Payable: formatMoney(shop.payable_cents),
      'Of which returned': formatMoney(shop.returned_cents),
      'In an unsent file': formatMoney(shop.prepared_cents),
      Sent: formatMoney(shop.sent_cents),
    }),
});

function printPayingBank({bank}: {bank: PayingBank | null}): string {
  if (!bank) return 'No paying bank is set.';
  return factList({
    Bank: bank.bankName,
    Routing: bank.routing,
    Company: bank.companyName,
    'Company id': bank.companyId,
    Origin: bank.origin,
    'Line ends': bank.crlf ? 'CRLF' : 'LF',
  });
}

const senderId = bankNumber('be 9 or 10 digits or letters', number =>
  /^[0-9A-Z]{9,10}$/.test(number),
);

const setPayingBank = operatorCommand({
  name: 'bank set',
  summary: 'Set the bank that payouts are sent from; it gives you these values',
  usage: {
    '--routing <number>': "your bank's routing number (required)",
    '--bank-name <name>': "your bank's name (required)",
    '--company-name <name>': 'your name as shops will see it (required)',
    '--company-id <id>': 'your ACH company id (required)',
    '--origin <id>': 'the immediate origin (default: the company id)',
    '--crlf': 'end lines with CRLF instead of LF',
  },
  input: shape<Omit<PayingBank, 'origin'> & {origin?: string}>({
    routing,
    bankName: text(100).label('bank-name'),
    companyName: text(100).label('company-name'),
    companyId: senderId.label('company-id'),
    origin: senderId.optional(),
    crlf: Joi.boolean().default(false).optional(),
  }),
  run: ({db, clock}, input) =>
    db.transaction().execute(async tx => {
      const bank = {...input, origin: input.origin ?? input.companyId};
      await tx.deleteFrom('paying_bank').execute();
      await tx.insertInto('paying_bank').values({details: bank}).execute();
      await recordAction(tx, clock.now(), 'bank set', null, {
        routing: bank.routing,
      });
      return {bank};
    }),
  print: printPayingBank,
});

const showPayingBank = operatorCommand({
  name: 'bank show',
  summary: 'Show the bank that payouts are sent from',
  input: shape<object>({}),
  run: async ({db}) => ({bank: await savedPayingBank(db)}),
  print: printPayingBank,
});

export const bankCommands = [
  showShop,
  setShopBank,
  setPayingBank,
  showPayingBank,
];
