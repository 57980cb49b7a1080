import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { COLORS } from '../../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';

/** Renders nothing without a `message`. */
export default function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={17} color={COLORS.danger} />
      <AppText variant="captionStrong" color={COLORS.danger} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5 },
  message: { flexShrink: 1 },
});
