import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { INSTALLED_STATES } from '../../constants/clientStates';
import { ROUTES } from '../../constants/routes';
import { COLORS, SPACING } from '../../styles/tokens';
import { formatShortDate } from '../../utils/dates';
import { formatCents } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import HeroCard from '../common/HeroCard';
import Icon from '../common/Icon';
import Tag from '../common/Tag';
import Touchable from '../common/Touchable';

const COMPLIANCE_TAGS = {
  good: {
    label: 'Good standing',
    variant: 'onDark',
    icon: 'checkmark-circle',
    iconColor: COLORS.onDarkSuccess,
  },
  overdue: { label: 'Overdue', variant: 'danger', icon: 'alert-circle' },
};

function describeDueDate({ account, autopayRunDate }) {
  const { balanceCents, pastDueCents, nextDueDate, currency } = account;
  if (pastDueCents > 0) {
    if (pastDueCents === balanceCents) return `Was due ${formatShortDate(nextDueDate)}`;
    return `${formatCents(pastDueCents, currency)} overdue since ${formatShortDate(nextDueDate)}`;
  }
  return joinDetails(
    balanceCents > 0 ? `Due ${formatShortDate(nextDueDate)}` : 'Nothing due',
    autopayRunDate && `Autopay on ${formatShortDate(autopayRunDate)}`,
  );
}

export default function BalanceHero({ home }) {
  const navigation = useNavigation();
  const { balanceCents, currency, compliance } = home.account;
  const dueDateText = describeDueDate(home);
  const primaryAction =
    balanceCents > 0
      ? { label: 'Pay now', route: ROUTES.MAKE_PAYMENT }
      : { label: 'See charges', route: ROUTES.BALANCE };
  const secondaryAction = INSTALLED_STATES.includes(home.client.state)
    ? { label: 'Unlock code', icon: 'key-outline', route: ROUTES.BUY_UNLOCK_CODE }
    : { label: 'Your record', icon: 'ribbon-outline', route: ROUTES.PROGRAM };

  return (
    <HeroCard
      label={balanceCents < 0 ? 'In credit' : 'Balance due'}
      tag={<Tag {...COMPLIANCE_TAGS[compliance]} />}
      title={formatCents(Math.abs(balanceCents), currency)}
      titleVariant="amount"
    >
      <Touchable
        aria-label={`${dueDateText}. Balance details`}
        onPress={() => navigation.navigate(ROUTES.BALANCE)}
        style={styles.dueDate}
      >
        <AppText color={COLORS.onDarkSecondary} style={styles.dueDateText}>
          {dueDateText}
        </AppText>
        <Icon name="chevron-forward" size={16} color={COLORS.onDarkSecondary} />
      </Touchable>
      <ButtonRow>
        <Button
          label={primaryAction.label}
          variant="primaryOnDark"
          isCompact
          onPress={() => navigation.navigate(primaryAction.route)}
        />
        <Button
          label={secondaryAction.label}
          icon={secondaryAction.icon}
          variant="secondaryOnDark"
          isCompact
          onPress={() => navigation.navigate(secondaryAction.route)}
        />
      </ButtonRow>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  // The padding makes a full touch target, and the negative margins take it out of the layout.
  dueDate: {
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginTop: -26,
    marginBottom: -12,
  },
  dueDateText: { flexShrink: 1 },
});
