import { queryOptions, useQuery } from '@tanstack/react-query';
import { getCentre, listCentres, listSlots } from '../api/centres';

const centresQueryOptions = queryOptions({ queryKey: ['centres'], queryFn: listCentres });

export function useCentres() {
  return useQuery(centresQueryOptions);
}

/** Reads the centre from the cached list, so it opens offline. An unlisted centre is requested. */
export function useCentre(centreId) {
  const listedCentreQuery = useQuery({
    ...centresQueryOptions,
    select: (centres) => centres.find((centre) => centre.id === centreId),
  });
  const unlistedCentreQuery = useQuery({
    queryKey: ['centres', centreId],
    queryFn: () => getCentre(centreId),
    enabled: !listedCentreQuery.data,
  });
  return listedCentreQuery.data ? listedCentreQuery : unlistedCentreQuery;
}

export function useSlots(centreId) {
  return useQuery({
    queryKey: ['centres', centreId, 'slots'],
    queryFn: () => listSlots(centreId),
    enabled: Boolean(centreId),
  });
}
