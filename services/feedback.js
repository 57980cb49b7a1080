import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../utils/errors';

export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function playErrorHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
}

function showToast(type, message) {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message) {
  playSuccessHaptic();
  showToast('success', message);
}

/** For an action that has no place for an inline error. */
export function showErrorToast(errorOrMessage) {
  playErrorHaptic();
  const isMessage = typeof errorOrMessage === 'string';
  showToast('error', isMessage ? errorOrMessage : getErrorMessage(errorOrMessage));
}
