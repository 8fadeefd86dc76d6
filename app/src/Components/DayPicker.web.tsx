import {useState, type ReactElement} from 'react';
import {fonts} from '../constant/typography';
import {useTheme} from '../context/theme';
import type {DayPickerProps} from './DayPicker';
import InputBox from './InputBox';

export default function DayPicker({
  label,
  value,
  onChange,
  invalid,
  min,
  max,
}: DayPickerProps): ReactElement {
  const {colors} = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <InputBox focused={focused} invalid={invalid}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        min={min}
        max={max}
        onChange={event => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          flex: 1,
          minWidth: 0,
          height: 52,
          padding: 0,
          border: 0,
          background: 'none',
          color: colors.heading,
          font: `16px ${fonts.semiBold}`,
        }}
      />
    </InputBox>
  );
}
