import {createNavigationContainerRef} from '@react-navigation/native';
import type {StackParamList} from './routes';

/** For navigating from outside a screen, such as from a tapped notification. */
export const navigationRef = createNavigationContainerRef<StackParamList>();
