import fc from 'fast-check';
import iconv from 'iconv-lite';
import {describe, expect, test} from 'vitest';
import {Refusal} from '../../src/http/refusal';
import {csv, readFile, refusalOf, rowsIn} from './support';

const HEADER = 'Date,Odometer (mi)';

describe('a file as it was saved', () => {
  const table = [
    ['Date', 'Odometer (mi)', 'Work done', 'Cost'],
    ['2025-03-14', '41200', 'Révision générale', '89.5'],
    ['2025-04-20', '42000', '', ''],
  ];
  const joined = (separator = ',', end = '\n') =>
    table.map(row => row.join(separator)).join(end);

  test.each([
    ['with semicolons', joined(';')],
    ['with tabs', joined('\t')],
    ['with a separator line', `sep=;\n${joined(';')}`],
    ['with Windows line ends', joined(',', '\r\n')],
    ['with old Mac line ends', joined(',', '\r')],
    [
      'with spaces before quotes',
      table.map(row => `"${row.join('", "')}"`).join('\n'),
    ],
    [
      'with titles and a total',
      `My van, by date\n\n${joined()}\n,,,\nTotal,83200,,89.5`,
    ],
    [
      'with a row of units',
      joined().replace(' (mi)', '').replace('\n', '\n,miles,,$\n'),
    ],
    [
      'with its columns reversed',
      table.map(row => row.toReversed()).join('\n'),
    ],
    ['with a byte-order mark', `\ufeff${joined()}`],
    ['as Windows-1252', iconv.encode(joined(), 'windows-1252')],
    [
      'as UTF-16',
      iconv.encode(joined('\t', '\r\n'), 'utf-16le', {addBOM: true}),
    ],
  ])('%s reads like a clean one', async (_, file) => {
    expect(await rowsIn(file)).toEqual([
      ['2025-03-14', 41200, 'Révision générale', 8950],
      ['2025-04-20', 42000],
    ]);
  });

  test.each(['utf-8', 'windows-1252'])(
    '%s is noticed far into a file',
    async encoding => {
      const text = `${HEADER},Note\n${'2025-03-14,100,a plain note\n'.repeat(5000)}2025-03-15,200,Révision`;
      const {entries} = await readFile(iconv.encode(text, encoding));
      expect(entries.at(-1)).toMatchObject({line: 5002, note: 'Révision'});
    },
  );

  test('lines are counted through notes that span several', async () => {
    const {skipped} = await readFile(
      csv(`${HEADER},Note`, '2025-03-14,100,"a', 'b"', '', 'soon,200,'),
    );
    expect(skipped).toEqual([{line: 5, reason: '“soon” is not a date.'}]);
  });

  test.each([
    [
      'an open quote',
      csv(`${HEADER},Note`, '2025-03-14,100,"a', '2025-03-15,200,b'),
      /Line 2 opens a quot/,
    ],
    [
      'no odometer',
      csv('Date,Trip miles', '2025-03-14,100'),
      /odometer column/,
    ],
    ['an endless row', csv(HEADER, '"a"b'.repeat(100_000)), /Line 2 runs past/],
    ['nothing at all', '', /empty/],
    ['no rows', csv(HEADER), /no rows/],
    [
      'a workbook',
      Buffer.from('504b030414000600080000002100ff9c', 'hex'),
      /as CSV/,
    ],
  ])('%s is refused by its cause', async (_, file, message) => {
    expect(await refusalOf(file)).toMatchObject({
      error: 'unreadable_file',
      message: expect.stringMatching(message),
    });
  });

  test('no content can do worse than be refused', async () => {
    const cell = fc.oneof(
      fc.string({unit: 'binary', maxLength: 12}),
      fc.stringMatching(/^[\d.,:/eT+"; -]{0,24}$/),
      fc.constantFrom(
        '2025-03-14',
        '1/2/25',
        '100',
        '1e99',
        '9999-99-99T99:99Z',
        '2025-01-01T25:61Z',
      ),
    );
    const rows = fc.array(fc.array(cell, {maxLength: 5}), {maxLength: 6});
    await fc.assert(
      fc.asyncProperty(rows, async cells => {
        const file = csv(
          `${HEADER},Service,Cost,Car`,
          ...cells.map(row => row.join()),
        );
        await readFile(file).catch(error =>
          expect(error).toBeInstanceOf(Refusal),
        );
      }),
      {seed: 8, numRuns: 400},
    );
  });
});

test.each([
  '2002-02-18',
  '2002/2/18',
  '20020218',
  '2/18/02',
  '02-18-2002',
  '18.02.2002',
  '18/2/02 4:05 PM',
  '18-Feb-02',
  '"February 18th, 2002"',
  'Mon 18 Feb 2002',
  '18 février 2002',
  '2002年2月18日',
  '37305',
  '2002-02-18 23:59:59',
  '2002-02-18T00:00:00Z',
  '2002-02-19T02:30:00Z',
  '2002-02-18T21:30:00.000-06:00',
])('the date %s', async cell => {
  expect(await rowsIn(csv(HEADER, `${cell},100`))).toEqual([
    ['2002-02-18', 100],
  ]);
});

test.each([
  '41200',
  '41200.0',
  '41,200',
  '41.200',
  '41 200',
  '41\u00a0200',
  "41'200",
  '41.199,6',
  '41,200.4',
  '4.12E+04',
  '４１２００',
  '41200 mi',
  '66,305 km',
])('the odometer %s', async cell => {
  expect(await rowsIn(csv(HEADER, `2025-03-14,"${cell}"`))).toEqual([
    ['2025-03-14', 41200],
  ]);
});

test.each([
  [['19.99'], 1999],
  [['45.005', '12.5'], 4501],
  [['1.250', '12,5'], 125000],
  [['1,250', '12.5'], 125000],
  [['1.234,50 €'], 123450],
  [['USD 20'], 2000],
  [['-5'], null],
])('the first cost of %j', async (cells, cents) => {
  const file = csv(
    `${HEADER},Service,Cost`,
    ...cells.map(cell => `2025-03-14,100,Belt,"${cell}"`),
  );
  expect((await rowsIn(file))[0][3]).toBe(cents);
});

test('rows that hold no reading are named', async () => {
  const file = csv(
    HEADER,
    '2025-03-14,',
    '2025-03-14,0',
    '2025-02-30,5',
    '2027-01-07,5',
    ',5',
    '2025-03-14,#REF!',
    '2025-03-14,12345678',
    '2025-03-14,8.42',
    '2025-03-15,9.135',
  );
  expect(
    (await readFile(file)).skipped.map(({line, reason}) => `${line} ${reason}`),
  ).toEqual([
    '2 It has no odometer reading.',
    '3 An odometer of 0 is no reading.',
    '4 “2025-02-30” is not a date.',
    '5 Its date, Jan 7, 2027, is in the future.',
    '6 It has no date.',
    '7 The odometer “#REF!” is not a plain number.',
    '8 The odometer “12345678” is above 9,999,999 mi.',
    '9 The odometer “8.42” is not a plain number.',
  ]);
});

describe('what a file leaves unsaid', () => {
  const ambiguous = csv(HEADER, '03/04/2025,100');

  test("a US driver's dates are month first, and the result says so", async () => {
    expect(await readFile(ambiguous)).toMatchObject({
      dateOrder: 'month_first',
      entries: [{day: '2025-03-04'}],
    });
    expect(await rowsIn(ambiguous, {date_order: 'day_first'})).toEqual([
      ['2025-04-03', 100],
    ]);
  });

  test('one date that can be read only one way settles the rest', async () => {
    const {entries, dateOrder} = await readFile(`${ambiguous}25/04/2025,200`);
    expect([entries[0].day, dateOrder]).toEqual(['2025-04-03', null]);
  });

  test.each([
    ['a driver elsewhere', ambiguous, 'Europe/London'],
    ['kilometres', ambiguous.replace('(mi)', '(km)')],
    ['litres', csv(`${HEADER},Litres`, '03/04/2025,100,40')],
    ['dots', ambiguous.replaceAll('/', '.')],
    [
      'miles that rise only day first',
      csv(HEADER, '01/02/2025,1', '10/02/2025,2', '03/03/2025,3'),
    ],
  ])('the order is asked for %s', async (_, file, timeZone) => {
    expect(await refusalOf(file, {}, timeZone)).toMatchObject({
      error: 'answer_needed',
      field: 'date_order',
    });
  });

  test('everything is asked at once, with choices', async () => {
    const file = csv(
      'Car,Mileage,Day',
      'Van,900,03.04.2025',
      'Coupe,50,03.04.2025',
      'van,950,05.04.2025',
      ',970,06.04.2025',
    );
    const {questions} = await refusalOf(file);
    expect(
      questions.map(({field, choices}) => [
        field,
        ...choices.map(({value}) => value),
      ]),
    ).toEqual([
      ['car', 'Van', 'Coupe'],
      ['unit', 'mi', 'km'],
      ['date_order', 'month_first', 'day_first'],
    ]);

    const answers = {car: 'VAN', unit: 'mi', date_order: 'day_first'};
    expect(await rowsIn(file, answers)).toEqual([
      ['2025-04-03', 900],
      ['2025-04-05', 950],
    ]);
    expect((await refusalOf(file, {...answers, car: 'Bus'})).message).toMatch(
      /no car named “Bus”/,
    );
  });

  test('an answer does not overrule the heading', async () => {
    expect(
      await rowsIn(csv('Date,Odometer (km)', '2025-03-14,15000'), {unit: 'mi'}),
    ).toEqual([['2025-03-14', 9321]]);
  });
});
