import { useNavigation } from '@react-navigation/native';
import { formatCardLabel } from '../../utils/cards';
import Notice from '../common/Notice';

/** Guides a client who came here because autopay blocks the removal of `replacedMethod`. */
export default function CardSwitchNotice({ replacedMethod, selectedMethod, autopay }) {
  const navigation = useNavigation();
  const cardLabel = formatCardLabel(replacedMethod);

  if (autopay.methodId === replacedMethod.id) {
    const instruction =
      selectedMethod.id === replacedMethod.id
        ? 'Change the card or turn autopay off'
        : `Save autopay with ${formatCardLabel(selectedMethod)}`;
    return <Notice message={`${instruction}, then you can remove ${cardLabel}.`} />;
  }
  return (
    <Notice
      variant="success"
      message={`You can now remove ${cardLabel}.`}
      actionLabel="Back to your cards"
      onAction={() => navigation.goBack()}
    />
  );
}
