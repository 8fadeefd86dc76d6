import {Portal, PortalProvider} from '@gorhom/portal';
import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Modal, Platform, Pressable, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useReducedMotion} from 'react-native-reanimated';
import {themedStyles} from '../context/theme';

interface Props {
  label: string;
  /** A tap outside, Android's back button or the Escape key. */
  onDismiss(): void;
  children: ReactNode;
}

const InsideOverlay = createContext(false);

/** The dimmed layer under sheets and dialogs. */
export default function Overlay({
  label,
  onDismiss,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const nested = useContext(InsideOverlay);
  const animationType = useReducedMotion() ? 'none' : 'fade';
  const layer = (
    <View
      accessibilityViewIsModal={nested}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, styles.layer]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );

  // iOS can leave a modal stuck when one above it closes in the same instant, so it gets only one.
  if (nested && Platform.OS === 'ios') return <Portal>{layer}</Portal>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={animationType}
      onRequestClose={onDismiss}>
      <GestureHandlerRootView style={styles.fill}>
        <InsideOverlay value>
          <PortalProvider>{layer}</PortalProvider>
        </InsideOverlay>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(({colors}) => ({
  fill: {flex: 1},
  layer: {justifyContent: 'center', backgroundColor: colors.scrim},
}));
