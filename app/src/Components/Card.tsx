import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {radius, space, type Tone} from '../constant/theme';
import {themedStyles, useTheme} from '../context/theme';
import Touchable from './Touchable';

interface Props extends ViewProps {
  onPress?(): void;
  /** A pastel ground. Give the text on it the same tone. */
  tone?: Tone;
  /** No padding, for rows that bring their own. */
  flush?: boolean;
}

export default function Card({
  onPress,
  tone,
  flush,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const {tints} = useTheme();
  const look = [
    styles.card,
    !flush && styles.padded,
    tone && {backgroundColor: tints[tone].fill, borderColor: tints[tone].fill},
    style,
  ];
  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={look} />
  ) : (
    <View {...rest} style={look} />
  );
}

const useStyles = themedStyles(({colors}) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  padded: {padding: space.card, gap: space.gap},
}));
