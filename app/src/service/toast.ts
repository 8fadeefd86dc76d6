import {AccessibilityInfo} from 'react-native';
import {showMessage} from 'react-native-flash-message';
import {haptics} from './haptics';

function show(type: 'success' | 'danger' | 'info', message: string): void {
  showMessage({type, message, duration: type === 'danger' ? 5000 : 3000});
  AccessibilityInfo.announceForAccessibility(message);
}

export const toast = {
  success(message: string): void {
    haptics.success();
    show('success', message);
  },
  error(message: string): void {
    haptics.error();
    show('danger', message);
  },
  info: (message: string): void => show('info', message),
};
