import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {radius, type ColorRole} from '../constant/theme';
import {useTheme} from '../context/theme';
import Icon, {type IconName} from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface Look {
  ink: ColorRole;
  fill?: ColorRole;
  edge?: ColorRole;
}

const KINDS = {
  primary: {ink: 'onAction', fill: 'action'},
  secondary: {ink: 'heading', fill: 'quiet'},
  danger: {ink: 'onAction', fill: 'dangerFill'},
  dangerOutline: {ink: 'danger', edge: 'danger'},
  link: {ink: 'link'},
  onHero: {ink: 'heroStart', fill: 'onHero'},
  onHeroQuiet: {ink: 'onHero', fill: 'heroPanel'},
} satisfies Record<string, Look>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** 44 high instead of 54. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone is ambiguous. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  compact = kind === 'link',
  busy = false,
  disabled = false,
  spokenLabel,
  style,
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {ink, fill, edge}: Look = KINDS[kind];
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        !compact && styles.tall,
        kind === 'link' && styles.link,
        fill && {backgroundColor: colors[fill]},
        edge && {borderWidth: 1, borderColor: colors[edge]},
        disabled && styles.disabled,
        style,
      ]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 20} color={ink} />
      )}
      <Text
        variant={compact ? 'rowTitle' : 'strong'}
        color={ink}
        center
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radius.input,
  },
  tall: {minHeight: 54, borderRadius: radius.card},
  link: {paddingHorizontal: 4},
  disabled: {opacity: 0.5},
  label: {flexShrink: 1},
});
