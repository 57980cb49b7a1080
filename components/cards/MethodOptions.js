import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../styles/tokens';
import { describeExpiry, formatMaskedCard, formatSpokenCard } from '../../utils/cards';
import { joinDetails } from '../../utils/text';
import RadioCard from '../common/RadioCard';
import AddCardButton from './AddCardButton';
import CardBrandBadge from './CardBrandBadge';

const EXPIRED_PROPS = {
  disabled: true,
  titleColor: COLORS.textMuted,
  subtitleColor: COLORS.danger,
};

function MethodOption({ method, isSelected, onPress }) {
  const subtitle = joinDetails(describeExpiry(method), method.isDefault && 'Default');

  return (
    <RadioCard
      aria-label={`${formatSpokenCard(method)}, ${subtitle}`}
      leading={<CardBrandBadge brand={method.brand} />}
      title={formatMaskedCard(method)}
      subtitle={subtitle}
      isSelected={isSelected}
      onPress={onPress}
      {...(method.isExpired && EXPIRED_PROPS)}
    />
  );
}

export default function MethodOptions({ methods, selectedId, onSelect, onAddPress }) {
  return (
    <View style={styles.options}>
      {methods.map((method) => (
        <MethodOption
          key={method.id}
          method={method}
          isSelected={method.id === selectedId}
          onPress={() => onSelect(method.id)}
        />
      ))}
      <AddCardButton onPress={onAddPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: 10 },
});
