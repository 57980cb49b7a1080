import { useIsFocused } from '@react-navigation/native';
import {
  queryOptions,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { locatePostcode } from '../api/centres';
import { locateDevice } from '../services/location';
import { isCompletePostcode } from '../utils/centres';

// Both origins are shared between screens through the query cache, and neither is written to disk.
const devicePositionOptions = queryOptions({
  queryKey: ['devicePosition'],
  queryFn: locateDevice,
  networkMode: 'always',
  // The client may be returning from Settings with a changed permission.
  refetchOnWindowFocus: 'always',
  meta: { isMemoryOnly: true },
});
const postcodeOriginOptions = queryOptions({
  queryKey: ['postcodeOrigin'],
  queryFn: skipToken,
  meta: { isMemoryOnly: true },
});

/** Reads the phone's position while the screen is focused. */
export function useDevicePosition() {
  return useQuery({ ...devicePositionOptions, enabled: useIsFocused() });
}

/** The point that distances are measured from, if one is known. It never asks for permission. */
export function useSearchOrigin() {
  const postcodeOrigin = useQuery(postcodeOriginOptions).data;
  const devicePosition = useQuery({ ...devicePositionOptions, enabled: false }).data?.position;
  return postcodeOrigin ?? devicePosition ?? null;
}

/** The state of a postcode field. A complete postcode is submitted as it is typed. */
export function usePostcodeSearch() {
  const queryClient = useQueryClient();
  const origin = useQuery(postcodeOriginOptions).data;
  const [draftText, setDraftText] = useState(null);
  const text = draftText ?? origin?.postcode ?? '';
  const lookup = useMutation({ mutationFn: locatePostcode, meta: { skipsInvalidation: true } });

  function setOrigin(nextOrigin) {
    queryClient.setQueryData(postcodeOriginOptions.queryKey, nextOrigin);
    setDraftText(null);
  }

  function submitPostcode(postcode) {
    if (!postcode.trim()) return;
    lookup.mutate(postcode, {
      onSuccess(nextOrigin) {
        setOrigin(nextOrigin);
        Keyboard.dismiss();
      },
    });
  }

  function changeText(nextText) {
    lookup.reset();
    if (nextText === '') setOrigin(null);
    else setDraftText(nextText);
    if (isCompletePostcode(nextText)) submitPostcode(nextText);
  }

  return {
    text,
    error: lookup.error,
    isSearching: lookup.isPending,
    changeText,
    submitText: () => submitPostcode(text),
    clearText: () => changeText(''),
  };
}
