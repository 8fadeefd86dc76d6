import DateTimePicker from '@react-native-community/datetimepicker';
import type {Day} from '@vms/core/calendar';
import moment from 'moment';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform} from 'react-native';
import {useTheme} from '../context/theme';
import {formatDay} from '../lib/dates';
import Icon from './Icon';
import InputBox from './InputBox';
import Text from './Text';
import Touchable from './Touchable';

export interface DayPickerProps {
  label: string;
  value: Day;
  onChange(day: Day): void;
  invalid?: boolean;
  min?: Day;
  max?: Day;
}

const localDate = (day?: Day): Date | undefined =>
  day ? moment(day).toDate() : undefined;

export default function DayPicker({
  label,
  value,
  onChange,
  invalid,
  min,
  max,
}: DayPickerProps): ReactElement {
  const {t} = useTranslation();
  const {dark, colors} = useTheme();
  const [open, setOpen] = useState(false);
  const shown = value ? formatDay(value) : t('common.choose_date');
  // Android's picker is a dialog that closes itself. iOS shows a calendar in place.
  const inline = Platform.OS === 'ios';

  return (
    <>
      <Touchable
        aria-label={`${label}, ${shown}`}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(!open);
        }}>
        <InputBox focused={open} invalid={invalid}>
          <Icon name="calendar-outline" color="secondary" />
          <Text variant="strong" color={value ? 'heading' : 'secondary'}>
            {shown}
          </Text>
        </InputBox>
      </Touchable>
      {open && (
        <DateTimePicker
          mode="date"
          display={inline ? 'inline' : 'default'}
          themeVariant={dark ? 'dark' : 'light'}
          accentColor={colors.link}
          value={localDate(value) ?? moment().startOf('day').toDate()}
          minimumDate={localDate(min)}
          maximumDate={localDate(max)}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            setOpen(inline);
            onChange(moment(date).format('YYYY-MM-DD'));
          }}
        />
      )}
    </>
  );
}
