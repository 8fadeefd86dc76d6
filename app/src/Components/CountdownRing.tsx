import {SECOND_MS} from '@vms/core/duration';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {
  CountdownCircleTimer,
  type ColorFormat,
} from 'react-native-countdown-circle-timer';
import {useTheme} from '../context/theme';
import Text from './Text';

interface Props {
  label: string;
  fullMs: number;
  /** Read once: give the ring a new `key` to start it again. */
  leftMs: number;
  onHero?: boolean;
}

export default function CountdownRing({
  label,
  fullMs,
  leftMs,
  onHero,
}: Props): ReactElement {
  const {colors} = useTheme();
  const [startMs] = useState(Math.min(Math.max(leftMs, 1), fullMs));
  return (
    <View accessible role="timer" aria-label={label}>
      <CountdownCircleTimer
        isPlaying
        size={44}
        strokeWidth={3}
        updateInterval={1}
        duration={fullMs / SECOND_MS}
        initialRemainingTime={startMs / SECOND_MS}
        colors={colors[onHero ? 'onHero' : 'link'] as ColorFormat}
        trailColor={colors[onHero ? 'heroPanel' : 'border'] as ColorFormat}>
        {({remainingTime}) => (
          <Text
            variant="label"
            color={onHero ? 'onHero' : 'heading'}
            maxFontSizeMultiplier={1.2}>
            {remainingTime}
          </Text>
        )}
      </CountdownCircleTimer>
    </View>
  );
}
