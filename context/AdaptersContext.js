import { createContext, use } from 'react';

export const AdaptersContext = createContext(null);

/** @returns {typeof import('../services/nativeAdapters').nativeAdapters} */
export function useAdapters() {
  return use(AdaptersContext);
}
