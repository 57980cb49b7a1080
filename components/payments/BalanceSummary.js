import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { COLORS, SPACING } from '../../styles/tokens';
import { getBalanceCaption } from '../../utils/balance';
import { formatCents } from '../../utils/money';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

export default function BalanceSummary({ account }) {
  const navigation = useNavigation();
  const caption = getBalanceCaption(account);
  const amount = formatCents(Math.abs(account.balanceCents), account.currency);
  const isOverdue = account.compliance === 'overdue';
  const { routeName, ...buttonProps } =
    account.balanceCents > 0
      ? { label: 'Pay now', routeName: ROUTES.MAKE_PAYMENT }
      : { label: 'See charges', variant: 'secondary', routeName: ROUTES.BALANCE };

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${amount}, ${caption}. Balance details`}
        onPress={() => navigation.navigate(ROUTES.BALANCE)}
        style={styles.balance}
      >
        <AppText
          variant={isOverdue ? 'captionStrong' : 'caption'}
          color={isOverdue ? COLORS.danger : undefined}
        >
          {caption}
        </AppText>
        <View style={styles.amount}>
          <AppText variant="title">{amount}</AppText>
          <Icon name="chevron-forward" size={18} color={COLORS.inputBorder} />
        </View>
      </Touchable>
      <Button
        {...buttonProps}
        isCompact
        onPress={() => navigation.navigate(routeName)}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // The button grows noticeably only when it wraps onto its own line.
  balance: { flexGrow: 100 },
  button: { flexGrow: 1, minWidth: 116 },
  amount: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
