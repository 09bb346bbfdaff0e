import { useFocusEffect } from '@react-navigation/native';
import { BackHandler, Platform } from 'react-native';

/** Replaces Android's back action while the screen is focused; null keeps the default action. */
export function useBackHandler(onBack: (() => void) | null): void {
  useFocusEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  });
}
