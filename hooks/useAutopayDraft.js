import { useState } from 'react';
import { suggestChargeDay } from '../utils/autopay';
import { findPreferredMethod } from '../utils/cards';

function createInitialChanges(methods, replacedMethodId) {
  if (!replacedMethodId) return {};
  const otherMethods = methods.filter(({ id }) => id !== replacedMethodId);
  return { methodId: findPreferredMethod(otherMethods)?.id };
}

/**
 * The saved autopay settings with the client's unsaved changes applied. With `replacedMethodId`,
 * another card starts selected.
 */
export function useAutopayDraft({ autopay, account, methods, replacedMethodId }) {
  const [changes, setChanges] = useState(() => createInitialChanges(methods, replacedMethodId));
  const { chargeDayOptions } = autopay;
  const enabled = changes.enabled ?? autopay.enabled;
  const changedMethod = methods.find(({ id }) => id === changes.methodId);
  const methodId = changedMethod?.id ?? autopay.methodId ?? findPreferredMethod(methods)?.id;
  const chargeDay =
    changes.chargeDay ?? autopay.chargeDay ?? suggestChargeDay(chargeDayOptions, account);

  return {
    enabled,
    chargeDay,
    method: methods.find(({ id }) => id === methodId),
    nextRun: chargeDayOptions.find((option) => option.chargeDay === chargeDay),
    isUnsaved: enabled && (methodId !== autopay.methodId || chargeDay !== autopay.chargeDay),
    applyChanges: (newChanges) => setChanges((current) => ({ ...current, ...newChanges })),
    clearChanges: () => setChanges({}),
  };
}
