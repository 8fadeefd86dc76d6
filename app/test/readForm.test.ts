import {integer, shape, text} from '@vms/core/api/fields';
import {readForm} from '../src/lib/readForm';

const rules = {
  schema: shape({
    name: text(5),
    year: integer.min(1900),
    miles: integer.max(999_999),
    cost: integer.optional(),
  }),
  money: ['cost'],
  numbers: ['year', 'miles'],
};
const read = (typed, more?) =>
  readForm(
    {name: 'Van', year: '2020', miles: '1', cost: '', ...typed},
    {...rules, ...more},
  );

test('values as people type them become a clean body', () => {
  expect(
    read({
      name: ' Van ',
      year: '２０２０',
      miles: ' 30,000 ',
      cost: '$1,234.50',
    }),
  ).toEqual({
    body: {name: 'Van', year: 2020, miles: 30_000, cost: 123_450},
    errors: {},
  });
});

test('a blank optional amount is left out, not made zero', () => {
  expect(read({}).body.cost).toBeUndefined();
});

test.each([
  ['name', '  ', 'Fill this in.'],
  ['name', 'Too long', 'Use at most 5 characters.'],
  ['year', '', 'Fill this in.'],
  ['year', '99', 'Enter 1900 or more.'],
  ['miles', '1,000,000', 'Enter 999,999 or less.'],
  ['miles', '30,00', 'Enter a whole number, such as 12.'],
  ['miles', '30.000', 'Enter a whole number, such as 12.'],
  ['cost', 'ten', 'Enter an amount such as 19.99.'],
])('%s typed as "%s"', (field, typed, message) => {
  expect(read({[field]: typed}).errors).toEqual({[field]: message});
});

test('extra rules see the body, and only once the schema passes', () => {
  const check = ({miles}) => ({miles: miles < 10 ? 'Too low.' : undefined});
  expect(read({}, {check}).errors).toEqual({miles: 'Too low.'});
  expect(read({miles: '10'}, {check}).errors).toEqual({});
  expect(read({name: ''}, {check}).errors).toEqual({name: 'Fill this in.'});
});
