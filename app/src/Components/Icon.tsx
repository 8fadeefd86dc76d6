import Ionicons, {
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type {ReactElement} from 'react';
import type {ColorRole, Tone} from '../constant/theme';
import {useTheme} from '../context/theme';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
  tone?: Tone;
}

/** Decoration only: screen readers skip it, so its control needs the label. */
export default function Icon({
  name,
  size = 20,
  color = 'heading',
  tone,
}: Props): ReactElement {
  const {colors, tints} = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tints[tone].ink : colors[color]}
    />
  );
}
