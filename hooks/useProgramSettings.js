import { useQuery } from '@tanstack/react-query';
import { getProgramSettings } from '../api/programSettings';

export function useProgramSettings() {
  return useQuery({
    queryKey: ['programSettings'],
    queryFn: getProgramSettings,
    meta: { isPublic: true },
  });
}
