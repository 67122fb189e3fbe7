import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Has Android's back button undo a step within the screen, while there is one to undo. */
export function useBackButton(stepBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (stepBack && Platform.OS === 'android') {
        const subscription = BackHandler.addEventListener(
          'hardwareBackPress',
          () => {
            stepBack();
            return true;
          },
        );
        return () => subscription.remove();
      }
    }, [stepBack]),
  );
}
