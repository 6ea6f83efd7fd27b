import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** While there is a handler, Android's Back calls it and does not leave the screen. */
export function useBackPress(onBack: (() => void) | null): void {
  useFocusEffect(
    useCallback(() => {
      if (!onBack || process.env.EXPO_OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}
