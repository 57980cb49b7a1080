import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSavePreference } from '../../hooks/usePreferences';
import { showSuccessToast } from '../../services/feedback';
import { SPACING } from '../../styles/tokens';
import ErrorNotice from '../common/ErrorNotice';
import ToggleRow from '../common/ToggleRow';

/** The switch of one news category. It moves at once, and moves back if saving fails. */
export default function NewsToggle({ category, title, isOn, ...rowProps }) {
  const saving = useSavePreference(category);
  const isOffline = useIsOffline();

  function handleChange(nextIsOn) {
    saving.mutate(nextIsOn, {
      onSuccess: () => showSuccessToast(`${title} turned ${nextIsOn ? 'on' : 'off'}`),
    });
  }

  return (
    <View style={saving.isError && styles.withError}>
      <ToggleRow
        title={title}
        isOn={saving.isPending ? saving.variables : isOn}
        isDisabled={isOffline}
        onChange={handleChange}
        {...rowProps}
      />
      <ErrorNotice error={saving.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  withError: { paddingBottom: SPACING.lg },
});
