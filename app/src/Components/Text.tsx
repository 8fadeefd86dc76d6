import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';
import type {ColorRole, Tone} from '../constant/theme';
import {typography, type TextVariant} from '../constant/typography';
import {useTheme} from '../context/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  /** The ink for text that sits on that tone's pastel. */
  tone?: Tone;
  center?: boolean;
}

export default function Text({
  variant = 'body',
  color,
  tone,
  center,
  style,
  ...rest
}: Props): ReactElement {
  const {colors, tints} = useTheme();
  const role = typography[variant];
  const ink = tone ? tints[tone].ink : colors[color ?? role.color];
  return (
    <NativeText
      maxFontSizeMultiplier={role.maxScale}
      {...rest}
      style={[role.style, {color: ink}, center && {textAlign: 'center'}, style]}
    />
  );
}
