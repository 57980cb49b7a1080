import { Linking, Platform } from 'react-native';
import { formatPhoneNumber } from '../utils/phoneNumbers';
import { showErrorToast } from './feedback';

async function openUrl(url, failureMessage) {
  try {
    await Linking.openURL(url);
  } catch {
    showErrorToast(failureMessage);
  }
}

export function openWebPage(url) {
  return openUrl(url, "We couldn't open your browser.");
}

export function openDialler(phone) {
  return openUrl(`tel:${phone}`, `The call didn't start. Dial ${formatPhoneNumber(phone)}.`);
}

export function openEmailComposer(email) {
  return openUrl(`mailto:${email}`, `We couldn't open your mail app. Write to ${email}.`);
}

export function openDirections({ lat, lng, addressText }) {
  const url =
    Platform.OS === 'ios'
      ? `maps://?daddr=${lat},${lng}&dirflg=d`
      : `geo:${lat},${lng}?q=${encodeURIComponent(addressText)}`;
  return openUrl(url, "We couldn't open a maps app on this phone.");
}

export async function openPhoneSettings() {
  try {
    await Linking.openSettings();
  } catch {
    showErrorToast("Open your phone's Settings and choose Pacewell.");
  }
}
