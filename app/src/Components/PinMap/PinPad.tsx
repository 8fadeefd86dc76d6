import {
  METRES_PER_MILE,
  offsetFrom,
  travelled,
  type Position,
} from '@vms/core/roadside/distance';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import Svg, {Circle, G, Line, Path} from 'react-native-svg';
import {radius} from '../../constant/theme';
import {themedStyles, useTheme} from '../../context/theme';
import Text from '../Text';
import {MAP_HEIGHT, type PinMapProps} from './pinMapProps';

const REACH_POINTS = 88;
const MIDDLE_Y = MAP_HEIGHT / 2;
const PIN_SHAPE = 'M0 0C-4-8-11-13-11-21a11 11 0 0 1 22 0C11-13 4-8 0 0Z';

/** Stands in for a map: north is up, and rings show the distance from the centre. */
export default function PinPad({
  label,
  centre,
  reachMiles,
  pin,
  me,
  onMove,
}: PinMapProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const metresPerPoint = (reachMiles * METRES_PER_MILE) / REACH_POINTS;

  function moveTo(position: Position): string {
    const {east, north} = offsetFrom(centre, position);
    return `translate(${width / 2 + east / metresPerPoint} ${MIDDLE_Y - north / metresPerPoint})`;
  }

  function placePin({nativeEvent}: GestureResponderEvent): void {
    const east = nativeEvent.locationX - width / 2;
    const north = MIDDLE_Y - nativeEvent.locationY;
    const bearing = (Math.atan2(east, north) * 180) / Math.PI;
    onMove?.(
      travelled(centre, Math.hypot(east, north) * metresPerPoint, bearing),
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.pad}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => Boolean(onMove)}
      onResponderRelease={placePin}>
      <View pointerEvents="none" style={StyleSheet.absoluteFill}>
        <Svg width={width} height={MAP_HEIGHT}>
          <G stroke={colors.inputEdge} strokeOpacity={0.35} fill="none">
            <Line x1={0} x2={width} y1={MIDDLE_Y} y2={MIDDLE_Y} />
            <Line x1={width / 2} x2={width / 2} y1={24} y2={MAP_HEIGHT} />
            {[0.5, 1, 1.5, 2].map(share => (
              <Circle
                key={share}
                cx={width / 2}
                cy={MIDDLE_Y}
                r={share * REACH_POINTS}
              />
            ))}
          </G>
          {me && (
            <G transform={moveTo(me)}>
              <Circle
                r={8}
                fill={colors.link}
                stroke={colors.white}
                strokeWidth={3}
              />
            </G>
          )}
          <G transform={moveTo(pin)}>
            <Path d={PIN_SHAPE} fill={colors.dangerFill} />
            <Circle cy={-21} r={4} fill={colors.white} />
          </G>
        </Svg>
        <Text variant="label" center style={styles.north}>
          {t('place.north')}
        </Text>
        <Text variant="caption" style={styles.scale}>
          {t(me ? 'place.rings_and_you' : 'place.rings', {
            miles: reachMiles / 2,
          })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  pad: {
    height: MAP_HEIGHT,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.panel,
  },
  north: {position: 'absolute', top: 4, left: 0, right: 0},
  scale: {
    position: 'absolute',
    bottom: 8,
    left: 12,
    backgroundColor: colors.panel,
  },
}));
