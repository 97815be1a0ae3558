import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * Closes the calling screen once `shouldGoBack` is true. It waits for focus, because `goBack` would
 * pop a screen that a reminder has opened on top.
 */
export function useAutoGoBack(shouldGoBack: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (shouldGoBack && isFocused) navigation.goBack();
  }, [navigation, shouldGoBack, isFocused]);
}
