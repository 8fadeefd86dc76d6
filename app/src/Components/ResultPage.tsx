import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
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
  return (
    <Column gap={space.section} style={styles.page}>
      <View style={styles.discs}>
        <View style={[styles.disc, styles.outer, halo]} />
        <View style={[styles.disc, styles.middle, halo]} />
        <View
          style={[
            styles.disc,
            styles.inner,
            {backgroundColor: colors[look.fill]},
          ]}>
          <Icon name={icon ?? look.icon} size={48} color="onAction" />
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
  discs: {height: 164, alignItems: 'center', justifyContent: 'center'},
  disc: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outer: {width: 164, opacity: 0.45},
  middle: {width: 124},
  inner: {width: 86},
});
