import DateTimePicker from '@react-native-community/datetimepicker';
import type {Day} from '@vms/core/calendar';
import moment from 'moment';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform, View} from 'react-native';
import {radius, space} from '../constant/theme';
import {themedStyles, useTheme} from '../context/theme';
import {formatDay} from '../lib/dates';
import Button from './Button';
import Icon from './Icon';
import InputBox from './InputBox';
import Overlay from './Overlay';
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
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const shown = value ? formatDay(value) : t('common.choose_date');
  const close = (): void => setOpen(false);
  // Android's picker is a dialog of its own. The iOS calendar is wider than a field, so it gets one.
  const inline = Platform.OS === 'ios';
  const picker = open && (
    <DateTimePicker
      mode="date"
      display={inline ? 'inline' : 'default'}
      themeVariant={dark ? 'dark' : 'light'}
      accentColor={colors.link}
      value={localDate(value) ?? moment().startOf('day').toDate()}
      minimumDate={localDate(min)}
      maximumDate={localDate(max)}
      onDismiss={close}
      onValueChange={(_event, date) => {
        setOpen(inline);
        onChange(moment(date).format('YYYY-MM-DD'));
      }}
    />
  );

  return (
    <>
      <Touchable
        aria-label={`${label}, ${shown}`}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}>
        <InputBox focused={open} invalid={invalid}>
          <Icon name="calendar-outline" color="secondary" />
          <Text variant="strong" color={value ? 'heading' : 'secondary'}>
            {shown}
          </Text>
        </InputBox>
      </Touchable>
      {open && inline ? (
        <Overlay label={label} onDismiss={close}>
          <View style={styles.dialog}>
            {picker}
            <Button
              compact
              label={t('common.done')}
              onPress={() => {
                // The calendar opens on today, and reports nothing if that is the day wanted.
                if (!value) onChange(moment().format('YYYY-MM-DD'));
                close();
              }}
              style={styles.done}
            />
          </View>
        </Overlay>
      ) : (
        picker
      )}
    </>
  );
}

const useStyles = themedStyles(({colors}) => ({
  dialog: {
    alignSelf: 'center',
    borderRadius: radius.hero,
    backgroundColor: colors.card,
  },
  done: {margin: space.gutter, marginTop: 0},
}));
