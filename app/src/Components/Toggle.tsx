import type {ReactElement} from 'react';
import {Switch} from 'react-native';
import {useTheme} from '../context/theme';

/** The picture of a switch. `SwitchRow` takes the taps. */
export default function Toggle({on}: {on: boolean}): ReactElement {
  const {colors} = useTheme();
  return (
    <Switch
      value={on}
      trackColor={{false: colors.inputEdge, true: colors.successFill}}
      thumbColor={colors.white}
    />
  );
}
