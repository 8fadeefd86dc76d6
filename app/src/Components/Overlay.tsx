import type {ReactElement, ReactNode} from 'react';
import {Modal, Pressable, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useReducedMotion} from 'react-native-reanimated';
import {themedStyles} from '../context/theme';

interface Props {
  visible: boolean;
  label: string;
  /** A tap outside, Android's back button or the Escape key. */
  onDismiss(): void;
  children: ReactNode;
}

/** The dimmed layer under sheets and dialogs. */
export default function Overlay({
  visible,
  label,
  onDismiss,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      visible={visible}
      onRequestClose={onDismiss}>
      <GestureHandlerRootView style={styles.layer}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(({colors}) => ({
  layer: {flex: 1, justifyContent: 'center', backgroundColor: colors.scrim},
}));
