import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/tokens';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import IconTile from './IconTile';

/** An empty, error or unavailable state: icon, message and the next action. */
export default function MessageCard({
  icon,
  variant,
  title,
  message,
  actionLabel,
  onAction,
  children,
}) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} variant={variant} size={60} />
      <AppText role="heading" variant="section" isCentered style={styles.title}>
        {title}
      </AppText>
      {message && <AppText isCentered>{message}</AppText>}
      {actionLabel && (
        <Button
          label={actionLabel}
          onPress={onAction}
          variant="secondary"
          isCompact
          style={styles.action}
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 6, paddingVertical: SPACING.xl },
  title: { marginTop: SPACING.sm },
  action: { minWidth: 180, marginTop: SPACING.sm },
});
