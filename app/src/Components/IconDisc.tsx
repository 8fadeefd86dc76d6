import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../constant/theme';
import {useTheme} from '../context/theme';
import Icon, {type IconName} from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  square?: boolean;
}

export default function IconDisc({
  icon,
  tone = 'blue',
  size = 44,
  square,
}: Props): ReactElement {
  const backgroundColor = useTheme().tints[tone].fill;
  const borderRadius = size / (square ? 4 : 2);
  return (
    <View
      style={[
        styles.disc,
        {width: size, height: size, borderRadius, backgroundColor},
      ]}>
      <Icon
        name={icon}
        tone={tone}
        size={Math.max(18, Math.round(size * 0.46))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {alignItems: 'center', justifyContent: 'center'},
});
