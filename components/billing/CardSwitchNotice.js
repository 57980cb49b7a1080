import { useNavigation } from '@react-navigation/native';
import { formatCardLabel } from '../../utils/cards';
import Notice from '../common/Notice';

/** Guides a client who came here because autopay blocks the removal of `replacedMethod`. */
export default function CardSwitchNotice({ replacedMethod, selectedMethod, autopay }) {
  const navigation = useNavigation();
  const cardLabel = formatCardLabel(replacedMethod);

  if (autopay.methodId === replacedMethod.id) {
    const hasReplacement = selectedMethod.id !== replacedMethod.id;
    const replacement = hasReplacement ? formatCardLabel(selectedMethod) : 'another card';
    return (
      <Notice message={`Save autopay with ${replacement}, then you can remove ${cardLabel}.`} />
    );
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
