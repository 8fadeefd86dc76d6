import type {ReactElement} from 'react';
import Svg, {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';
import {useTheme} from '../../../context/theme';

const WHEELS = [113, 213];

/** A car in front of a town, with its savings above it. */
export default function RoadScene({height}: {height: number}): ReactElement {
  const {colors, tints, dark} = useTheme();
  const tyre = dark ? colors.black : colors.heading;
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 0 320 150">
      <Circle
        cx={160}
        cy={78}
        r={74}
        fill={dark ? colors.card : tints.blue.fill}
      />
      <Path
        d="M14 134V92h22V70h28v34h10V50h30v84zM206 134V64h14V44h24v52h10V76h28v24h24v34z"
        fill={dark ? colors.card : colors.quiet}
      />
      <Path
        d="M44 80h12M44 91h12M82 61h14M82 72h14M227 55h10M227 66h10M262 86h12M262 97h12"
        stroke={colors.border}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Rect y={134} width={320} height={16} fill={colors.page} />
      <Path
        d="M4 135h312"
        stroke={colors.border}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Ellipse cx={163} cy={136} rx={92} ry={4} fill={colors.border} />
      <Path
        d="M76 112V99q0-9 9-11l13-3 19-18q5-5 13-5h43q9 0 15 6l19 18 30 5q14 3 14 15v8q0 7-7 7H84q-8 0-8-9z"
        fill={colors.action}
      />
      <Path
        d="m110 86 14-14q3-3 7-3h18v17zM155 86V69h17q6 0 10 4l13 13z"
        fill={dark ? tints.blue.ink : tints.blue.fill}
      />
      <Path
        d="M138 95h9M178 95h9M240 101h6"
        stroke={colors.white}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d="M78 98h5"
        stroke={colors.dangerFill}
        strokeWidth={4}
        strokeLinecap="round"
      />
      {WHEELS.map(x => (
        <G key={x}>
          <Circle cx={x} cy={120} r={15} fill={tyre} />
          <Circle
            cx={x}
            cy={120}
            r={7.5}
            fill={dark ? colors.body : colors.border}
          />
          <Circle cx={x} cy={120} r={2.5} fill={tyre} />
        </G>
      ))}
      <Circle cx={160} cy={32} r={19} fill={colors.heroEnd} />
      <Path
        d="M165.5 27c-1-4-11-4-11 1s11 3 11 8-10 5-11 1M160 21v3M160 40v3"
        fill="none"
        stroke={colors.white}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
