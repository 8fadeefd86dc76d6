import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../context/theme';
import Logo from './Logo';

/** A bare centred page for when there is no navigator yet. It shows the logo unless given more. */
export default function Splash({
  children,
}: {
  children?: ReactNode;
}): ReactElement {
  return <View style={useStyles().page}>{children ?? <Logo size={84} />}</View>;
}

const useStyles = themedStyles(({colors}) => ({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
}));
