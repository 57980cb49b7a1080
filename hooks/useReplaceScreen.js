import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

/** Replaces this screen even while another covers it. `navigation.replace` replaces the top one. */
export function useReplaceScreen() {
  const navigation = useNavigation();
  const { key: source } = useRoute();

  return useCallback(
    (routeName, params) => {
      const target = navigation.getState().key;
      navigation.dispatch({ ...StackActions.replace(routeName, params), source, target });
    },
    [navigation, source],
  );
}
