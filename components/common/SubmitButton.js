import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { SPACING } from '../../styles/tokens';
import AppText from './AppText';
import Button from './Button';

/** A Button that writes to the server. While it is disabled, the reason is shown above it. */
export default function SubmitButton({
  offlineReason = 'Reconnect to continue.',
  disabledReason,
  isDisabled,
  ...buttonProps
}) {
  const reason = useIsOffline() ? offlineReason : disabledReason;

  return (
    <View style={styles.container}>
      {reason ? (
        <AppText variant="caption" isCentered>
          {reason}
        </AppText>
      ) : null}
      <Button {...buttonProps} isDisabled={isDisabled || Boolean(reason)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
