import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Screens stay mounted under each other, so only the focused one may style the status bar. */
export default function FocusedStatusBar({ style }) {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
