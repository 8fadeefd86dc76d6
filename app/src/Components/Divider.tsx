import type {ReactElement} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../context/theme';

export default function Divider(): ReactElement {
  return <View style={useStyles().line} />;
}

const useStyles = themedStyles(({colors}) => ({
  line: {alignSelf: 'stretch', height: 1, backgroundColor: colors.border},
}));
