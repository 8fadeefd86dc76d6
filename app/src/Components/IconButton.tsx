import type {ReactElement} from 'react';
import {View} from 'react-native';
import {MIN_TARGET, radius, type ColorRole} from '../constant/theme';
import {themedStyles} from '../context/theme';
import Icon, {type IconName} from './Icon';
import Touchable from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorRole;
  /** Without the grey disc. */
  plain?: boolean;
  /** Marks something unread. Say so in the label too. */
  dot?: boolean;
  disabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  color,
  plain,
  dot,
  ...press
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...press}
      style={[
        styles.button,
        !plain && styles.filled,
        press.disabled && styles.disabled,
      ]}>
      <Icon name={icon} size={22} color={color} />
      {dot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = themedStyles(({colors}) => ({
  button: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: {backgroundColor: colors.quiet},
  disabled: {opacity: 0.45},
  dot: {
    position: 'absolute',
    top: 9,
    right: 10,
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: colors.dangerFill,
  },
}));
