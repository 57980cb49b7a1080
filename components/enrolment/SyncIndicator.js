import { StyleSheet, View } from 'react-native';
import { useEnrolmentDraft } from '../../context/EnrolmentDraftContext';
import { COLORS, SPACING } from '../../styles/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const INDICATORS = {
  synced: { icon: 'cloud-done-outline', text: 'Saved', label: 'Your answers are saved' },
  syncing: { icon: 'cloud-upload-outline', text: 'Saving', label: 'Saving your answers' },
  local: {
    icon: 'phone-portrait-outline',
    text: 'Saved on\nthis phone',
    label: "Your answers are saved on this phone, and we'll send them as soon as we can",
  },
};

export default function SyncIndicator() {
  const { icon, text, label } = INDICATORS[useEnrolmentDraft().syncStatus];

  return (
    <View accessible aria-label={label} style={styles.indicator}>
      <Icon name={icon} size={17} color={COLORS.textMuted} />
      <AppText variant="caption" maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum width keeps the step bar still while the text alternates during typing.
  indicator: { minWidth: 64, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
