import { StyleSheet, View } from 'react-native';
import { DOCUMENT_TYPES } from '../../constants/documentTypes';
import { useIsOffline } from '../../hooks/useIsOffline';
import { COLORS, SPACING } from '../../styles/tokens';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import PickerNotice from './PickerNotice';

/** A side of the ID that has no photo yet. */
export default function IdCaptureCard({ type, title, picker, onChooseFile }) {
  const isOffline = useIsOffline();
  const { noun, hint } = DOCUMENT_TYPES[type];
  const isCameraDenied = picker.error?.code === 'CAMERA_DENIED';
  const isUsingCamera = picker.isPending && picker.variables === 'camera';
  const isChoosingFile = picker.isPending && !isUsingCamera;

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon="camera-outline" size={56} />
        <AppText variant="button">{title}</AppText>
        <AppText variant="caption" isCentered>
          {hint}
        </AppText>
      </View>
      <PickerNotice error={picker.error} />
      <ButtonRow>
        <Button
          label="Take photo"
          accessibilityLabel={`Take photo of ${noun}`}
          variant={isCameraDenied ? 'secondary' : 'primary'}
          isCompact
          isDisabled={isOffline || isChoosingFile}
          isLoading={isUsingCamera}
          onPress={() => picker.mutate('camera')}
        />
        <Button
          label="Choose file"
          accessibilityLabel={`Choose file for ${noun}`}
          variant={isCameraDenied ? 'primary' : 'secondary'}
          isCompact
          isDisabled={isOffline || isUsingCamera}
          isLoading={isChoosingFile}
          onPress={onChooseFile}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.surfaceSelected,
  },
  summary: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs },
});
