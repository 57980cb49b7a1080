import { useMutation, useQuery } from '@tanstack/react-query';
import { addVehicle, listDevices, listVehicles } from '../api/vehicles';

export function useVehicles() {
  return useQuery({ queryKey: ['vehicles'], queryFn: listVehicles });
}

/** Includes pending and removed devices. */
export function useDevices() {
  return useQuery({ queryKey: ['devices'], queryFn: listDevices });
}

export function useAddVehicle() {
  return useMutation({ mutationFn: addVehicle });
}
