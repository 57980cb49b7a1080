import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMarkAllRead } from '../../hooks/useNotifications';
import { showErrorToast } from '../../services/feedback';
import TextButton from '../common/TextButton';

export default function MarkAllReadButton() {
  const markAllRead = useMarkAllRead();
  const isOffline = useIsOffline();

  return (
    <TextButton
      label={isOffline ? 'Reconnect to mark read' : 'Mark all read'}
      isDisabled={isOffline || markAllRead.isPending}
      onPress={() => markAllRead.mutate(undefined, { onError: showErrorToast })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '60%' },
});
