import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import type { StackRoutes } from './routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

export function useStackOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'default',
    // From iOS 26 a swipe anywhere goes back by default, which competes with panning a map.
    fullScreenGestureEnabled: false,
  };
}
