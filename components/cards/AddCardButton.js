import SubmitButton from '../common/SubmitButton';

export default function AddCardButton({ onPress }) {
  return (
    <SubmitButton
      label="Add a card"
      icon="add"
      variant="secondary"
      isCompact
      offlineReason="Reconnect to add a card."
      onPress={onPress}
    />
  );
}
