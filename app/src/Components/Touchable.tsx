import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {MIN_TARGET} from '../constant/theme';
import {haptics} from '../service/haptics';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** Everything tappable: at least 44 points, dimmed while pressed, with a light haptic. */
export default function Touchable({
  onPress,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: MIN_TARGET, minWidth: MIN_TARGET},
  pressed: {opacity: 0.7},
});
