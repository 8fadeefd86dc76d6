import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {bankTime, nextBankingDay} from '../../src/payouts/bankingDays';
import {isRoutingNumber, writeBankFile} from '../../src/payouts/nacha';

const bank = {
  routing: '123456780',
  bankName: 'Sample Bank',
  companyName: 'Sample Operator Incorporated',
  companyId: '1987654321',
  origin: '987654321',
  crlf: false,
};
const credit = {
  routing: '012345672',
  account: '00042',
  type: 'checking',
  holder: 'Sample Garage',
  amountCents: 12_345,
  reference: 'PO-0041',
  serial: 41,
};
const fileOf = (credits, details = {}) =>
  writeBankFile({
    bank: {...bank, ...details},
    day: '2027-07-02',
    time: '1605',
    modifier: 'C',
    effectiveOn: '2027-07-06',
    credits,
  });
const linesOf = (file: string) => file.split('\n').slice(0, -1);

test('a file is written byte for byte', () => {
  const second = {
    routing: '987654320',
    account: '12345678901234567',
    type: 'savings',
    holder: 'Müller & Søn Reifendienst GmbH',
    amountCents: 9_999_999_999,
    reference: 'PO-0042',
    serial: 42,
  };
  const expected = readFileSync(
    new URL('twoCredits.ach', import.meta.url),
    'ascii',
  ).replaceAll('\r', '');
  expect(fileOf([credit, second])).toBe(expected);
  expect(fileOf([credit, second], {crlf: true})).toBe(
    expected.replaceAll('\n', '\r\n'),
  );
});

test('any name stays ASCII text inside its own field', () => {
  const plain = linesOf(fileOf([credit]));
  const withoutName = (line: string) => line.slice(0, 54) + line.slice(76);
  fc.assert(
    fc.property(fc.string({unit: 'binary', maxLength: 60}), name => {
      const lines = linesOf(fileOf([{...credit, holder: `A\r\n9${name}`}]));
      expect(lines).toHaveLength(10);
      expect(lines[2]).toMatch(/^[ -~]{94}$/);
      expect(withoutName(lines[2])).toBe(withoutName(plain[2]));
    }),
    {seed: 1},
  );
});

test.each([
  [6, 10, '0592592592'],
  [7, 20, '0691358024'],
  [200, 210, '9753086400'],
])('%i credits fill %i records, with the hash %s', (count, records, hash) => {
  const lines = linesOf(
    fileOf(Array(count).fill({...credit, routing: '987654320'})),
  );
  const control = lines[count + 3];
  expect(lines).toHaveLength(records);
  expect(Number(control.slice(7, 13))).toBe(records / 10);
  expect(control.slice(21, 31)).toBe(hash);
  expect(Number(control.slice(43, 55))).toBe(count * 12_345);
});

test('a number too long for its field is refused, never cut', () => {
  for (const tooLong of [{serial: 10_000_000}, {amountCents: 1e10}])
    expect(() => fileOf([{...credit, ...tooLong}])).toThrow('does not fit');
});

test('a routing number with any one digit wrong is refused', () => {
  const accepted = [...credit.routing].flatMap((_, place) =>
    [...'0123456789']
      .map(digit => [...credit.routing].with(place, digit).join(''))
      .filter(isRoutingNumber),
  );
  expect(new Set(accepted)).toEqual(new Set([credit.routing]));
  expect(['000000000', '12345678', ''].some(isRoutingNumber)).toBe(false);
});

test.each([
  ['2027-01-06', '2027-01-07', 'a weekday'],
  ['2027-01-08', '2027-01-11', 'a weekend'],
  ['2027-01-15', '2027-01-19', 'a Monday holiday'],
  ['2027-07-02', '2027-07-06', 'a Sunday holiday, kept on Monday'],
  ['2027-12-23', '2027-12-24', 'a Saturday holiday, with Friday open'],
  ['2026-12-31', '2027-01-04', "New Year's Day"],
])('a file of %s takes effect on %s (%s)', (day, effective) => {
  expect(nextBankingDay(day)).toBe(effective);
});

test("a file's time is Eastern", () => {
  expect(bankTime(new Date('2027-01-06T05:07:00Z'))).toBe('0007');
});
