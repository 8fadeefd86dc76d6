import type {ReactElement} from 'react';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {darkTheme} from '../constant/theme';
import {useTheme} from '../context/theme';

const NEEDLE = darkTheme.colors.link;

/** A dial with its needle rising. */
export default function Logo({size = 48}: {size?: number}): ReactElement {
  const {dark, colors} = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect
        width={48}
        height={48}
        rx={13}
        fill={dark ? colors.heroStart : colors.action}
      />
      <Path
        d="M13.5 33a13 13 0 1 1 21 0"
        fill="none"
        stroke={colors.white}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d="m24 26 5.5-6.5"
        stroke={NEEDLE}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Circle cx={24} cy={26} r={3.5} fill={NEEDLE} />
    </Svg>
  );
}
