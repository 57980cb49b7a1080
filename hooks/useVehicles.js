import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { addVehicle, listDevices, listVehicles } from '../api/vehicles';

const VEHICLES_KEY = ['vehicles'];

export function useVehicles() {
  return useQuery({ queryKey: VEHICLES_KEY, queryFn: listVehicles });
}

/** Includes pending and removed devices. */
export function useDevices() {
  return useQuery({ queryKey: ['devices'], queryFn: listDevices });
}

export function useAddVehicle() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: addVehicle,
    onSuccess: (vehicle) =>
      queryClient.setQueryData(VEHICLES_KEY, (vehicles) => vehicles && [...vehicles, vehicle]),
  });
}
