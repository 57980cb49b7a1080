import { useRef } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { QUERY_CACHE_KEY } from '../../api/queryClient';
import { useAdapters } from '../../context/AdaptersContext';
import CrashScreen from '../../screens/CrashScreen';

export default function AppErrorBoundary({ children }) {
  const { keyValueStore } = useAdapters();
  const hasResetRef = useRef(false);

  // Cached data that fails to render, such as an older version's, would fail at every launch.
  // The first reset keeps the cache, because it holds the unlock codes for offline use.
  function handleReset() {
    if (hasResetRef.current) keyValueStore.removeItem(QUERY_CACHE_KEY);
    hasResetRef.current = true;
  }

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onReset={handleReset}>
      {children}
    </ErrorBoundary>
  );
}
