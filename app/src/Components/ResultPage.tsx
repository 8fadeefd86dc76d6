import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {radius, space} from '../constant/theme';
import {useTheme} from '../context/theme';
import Column from './Column';
import Icon, {type IconName} from './Icon';
import Text from './Text';

const OUTCOMES = {
  success: {icon: 'checkmark', fill: 'successFill', tone: 'success'},
  failure: {icon: 'close', fill: 'dangerFill', tone: 'danger'},
  waiting: {icon: 'time-outline', fill: 'action', tone: 'blue'},
} as const;

interface Props {
  outcome: keyof typeof OUTCOMES;
  title: string;
  text?: string;
  icon?: IconName;
  children?: ReactNode;
}

/** The content of a `Screen` that announces an outcome. Its buttons go in the footer. */
export default function ResultPage({
  outcome,
  title,
  text,
  icon,
  children,
}: Props): ReactElement {
  const {colors, tints} = useTheme();
  const look = OUTCOMES[outcome];
  const halo = {backgroundColor: tints[look.tone].fill};
  // A short phone keeps its room for the outcome and the buttons.
  const size = useWindowDimensions().height < 700 ? 112 : 164;
  return (
    <Column gap={space.section} style={styles.page}>
      <View style={[styles.discs, {height: size}]}>
        <View style={[styles.disc, styles.outer, halo, {width: size}]} />
        <View style={[styles.disc, halo, {width: size * 0.76}]} />
        <View
          style={[
            styles.disc,
            {width: size * 0.52, backgroundColor: colors[look.fill]},
          ]}>
          <Icon name={icon ?? look.icon} size={size * 0.3} color="onAction" />
        </View>
      </View>
      <Column gap={8} aria-live="polite">
        <Text role="heading" variant="headline" center>
          {title}
        </Text>
        {text ? (
          <Text color="secondary" center>
            {text}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  page: {flexGrow: 1, justifyContent: 'center'},
  discs: {alignItems: 'center', justifyContent: 'center'},
  disc: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outer: {opacity: 0.45},
});
