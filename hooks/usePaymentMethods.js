import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import {
  addPaymentMethod,
  listPaymentMethods,
  removePaymentMethod,
  setDefaultPaymentMethod,
} from '../api/paymentMethods';
import { findPreferredMethod } from '../utils/cards';

const QUERY_KEY = ['paymentMethods'];

function mergeSavedMethod(methods, savedMethod) {
  const otherMethods = methods.filter(({ id }) => id !== savedMethod.id);
  if (!savedMethod.isDefault) return [...otherMethods, savedMethod];
  return [savedMethod, ...otherMethods.map((method) => ({ ...method, isDefault: false }))];
}

function useSaveMethod(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (method) =>
      queryClient.setQueryData(QUERY_KEY, (methods = []) => mergeSavedMethod(methods, method)),
  });
}

export function usePaymentMethods() {
  return useQuery({ queryKey: QUERY_KEY, queryFn: listPaymentMethods });
}

export function useAddPaymentMethod() {
  return useSaveMethod(addPaymentMethod);
}

export function useSetDefaultMethod() {
  return useSaveMethod(setDefaultPaymentMethod);
}

export function useRemovePaymentMethod() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: removePaymentMethod,
    onSuccess: (result, methodId) =>
      queryClient.setQueryData(QUERY_KEY, (methods) =>
        methods?.filter(({ id }) => id !== methodId),
      ),
  });
}

/** Returns `[method, selectMethodId]`. `method` is undefined while no card is usable. */
export function useSelectedMethod(methods) {
  const [selectedId, selectMethodId] = useState(null);
  const selectedMethod = methods.find(({ id, isExpired }) => id === selectedId && !isExpired);
  return [selectedMethod ?? findPreferredMethod(methods), selectMethodId];
}
