import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';
import { DEEP_LINK_PREFIX } from '../navigation/deepLinks';

/**
 * Calls `onLink(url)` once for each pacewell:// URL that opens the app. The native module keeps the
 * latest URL until it is cleared, which includes one received at launch or while signed out.
 */
export function useIncomingLinks(onLink) {
  const handleUrl = useEffectEvent((url) => {
    if (!url?.startsWith(DEEP_LINK_PREFIX)) return;
    Linking.clearInitialURL();
    onLink(url);
  });

  useEffect(() => {
    handleUrl(Linking.getLinkingURL());
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);
}
