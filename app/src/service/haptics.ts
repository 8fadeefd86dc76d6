import {trigger} from 'react-native-haptic-feedback';

export const haptics = {
  tap: (): void => trigger('impactLight'),
  select: (): void => trigger('selection'),
  success: (): void => trigger('notificationSuccess'),
  error: (): void => trigger('notificationError'),
};
