import { useQuery } from '@tanstack/react-query';
import { getProgramTerm } from '../api/programTerm';

export function useProgramTerm() {
  return useQuery({ queryKey: ['programTerm'], queryFn: getProgramTerm });
}
