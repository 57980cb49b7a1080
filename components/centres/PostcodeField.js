import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { COLORS, RADII, SHADOWS, SPACING } from '../../styles/tokens';
import { getErrorMessage } from '../../utils/errors';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import TextField from '../common/TextField';

function SearchControl({ postcodeSearch }) {
  if (postcodeSearch.isSearching) {
    return <ActivityIndicator aria-label="Searching" color={COLORS.primary} />;
  }
  return (
    <View style={styles.clearButton}>
      <IconButton
        icon="close-circle"
        variant="plain"
        color={COLORS.inputBorder}
        accessibilityLabel="Clear postcode"
        onPress={postcodeSearch.clearText}
      />
    </View>
  );
}

/**
 * @param {object} props
 * @param {object} props.postcodeSearch The result of `usePostcodeSearch`.
 * @param {boolean} [props.isOverMap] Adds a background, so that a message stays legible.
 */
export default function PostcodeField({ postcodeSearch, isOverMap }) {
  const isOffline = useIsOffline();
  const hint = isOffline ? 'Reconnect to search by postcode.' : undefined;
  const error = postcodeSearch.error ? getErrorMessage(postcodeSearch.error) : undefined;

  return (
    <TextField
      aria-label="Search by postcode"
      placeholder="Search by postcode"
      value={postcodeSearch.text}
      onChangeText={postcodeSearch.changeText}
      onSubmitEditing={postcodeSearch.submitText}
      readOnly={isOffline}
      hint={hint}
      error={error}
      inputMode="numeric"
      autoComplete="postal-code"
      returnKeyType="search"
      maxLength={20}
      leading={<Icon name="search" color={COLORS.textMuted} />}
      trailing={postcodeSearch.text !== '' && <SearchControl postcodeSearch={postcodeSearch} />}
      style={isOverMap && [styles.overMap, (error || hint) && styles.withMessage]}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingLeft: 10, paddingRight: 0 },
  clearButton: { marginRight: -SPACING.sm },
  overMap: { borderRadius: RADII.input, backgroundColor: COLORS.surface, boxShadow: SHADOWS.card },
  withMessage: { margin: -6, padding: 6, borderRadius: RADII.card },
});
