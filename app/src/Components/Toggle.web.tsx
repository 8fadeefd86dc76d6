import type {ReactElement} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../context/theme';

/** The browser's Switch holds a checkbox, which would be a second control inside the row. */
export default function Toggle({on}: {on: boolean}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: 14,
    backgroundColor: colors.inputEdge,
  },
  on: {alignItems: 'flex-end', backgroundColor: colors.successFill},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: colors.white,
  },
}));
