import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../styles/tokens';
import {
  formatExpiry,
  formatMaskedCard,
  formatSpokenCard,
  getExpiryMonth,
} from '../../utils/cards';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import Tag from '../common/Tag';
import CardBrandBadge from './CardBrandBadge';

function listTags(method) {
  const isExpiring = !method.isExpired && getExpiryMonth(method) === dayjs().format('YYYY-MM');
  return [
    method.isDefault && { label: 'Default', variant: 'info' },
    method.isUsedByAutopay && { label: 'Autopay', variant: 'highlight' },
    isExpiring && { label: 'Expires this month', variant: 'warning' },
    method.isExpired && { label: 'Expired', variant: 'danger' },
  ].filter(Boolean);
}

export default function SavedCardRow({ method, onPress }) {
  const tags = listTags(method);
  const details = [`expiry ${formatExpiry(method)}`, ...tags.map((tag) => tag.label)];

  return (
    <ListRow
      aria-label={[formatSpokenCard(method), ...details].join(', ')}
      accessibilityHint="Shows options for this card"
      leading={<CardBrandBadge brand={method.brand} />}
      title={formatMaskedCard(method)}
      trailing={<Icon name="ellipsis-horizontal" color={COLORS.textSecondary} />}
      onPress={onPress}
    >
      <View style={styles.details}>
        <AppText variant="caption">{formatExpiry(method)}</AppText>
        {tags.map((tag) => (
          <Tag key={tag.label} {...tag} />
        ))}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginTop: SPACING.xs,
  },
});
