import DateTimePicker from '@react-native-community/datetimepicker';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import * as Keychain from 'react-native-keychain';
import App from '../App';
import DayPicker from '../src/Components/DayPicker';
import {answerWith, sampleUser} from './support';

configure({asyncUtilTimeout: 10_000});

const REPLIES = {
  '/auth/signin': {token: 'token', user: sampleUser()},
  '/me': sampleUser(),
  '/wallet': {
    balance_cents: 4000,
    pending_cents: 0,
    card: {label: 'Test card'},
  },
  '/wallet/transactions': {items: [], next_cursor: null},
};

// The journeys run the browser's files. These run the phone's own.
test('a driver signs in through the keychain, and a sheet asks before losing an amount', async () => {
  answerWith(({url}) =>
    REPLIES[url] ? [200, REPLIES[url]] : [404, {error: 'not_found'}],
  );
  render(<App />);
  fireEvent.changeText(
    await screen.findByLabelText('Email'),
    'driver@example.com',
  );
  fireEvent.changeText(screen.getByLabelText('Password'), 'long enough');
  await act(async () =>
    fireEvent.press(screen.getByRole('button', {name: 'Sign in'})),
  );
  await screen.findByText('$40.00');
  expect(await Keychain.getGenericPassword()).toMatchObject({
    password: 'token',
  });

  fireEvent.press(screen.getByRole('button', {name: 'Top up'}));
  const amount = await screen.findByLabelText('Amount');
  await act(async () => fireEvent.changeText(amount, '12'));
  fireEvent.press(screen.getByRole('button', {name: 'Close'}));
  fireEvent.press(await screen.findByRole('button', {name: 'Discard'}));
  expect(screen.queryByLabelText('Amount')).toBeNull();
});

test('the date picker gives the day that was chosen, late in the evening too', () => {
  const onChange = jest.fn();
  render(<DayPicker label="Done on" value="2027-01-06" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', {name: 'Done on, Jan 6, 2027'}));
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  expect(picker.props.value).toEqual(new Date(2027, 0, 6));
  act(() => picker.props.onValueChange({}, new Date(2027, 1, 28, 23, 30)));
  expect(onChange).toHaveBeenCalledWith('2027-02-28');
});
