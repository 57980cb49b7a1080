import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { useNow } from '../../hooks/useNow';
import { COLORS } from '../../styles/tokens';
import { formatTimeUntil, hasPassed } from '../../utils/dates';
import { formatCents } from '../../utils/money';
import { formatCode, joinDetails, spellCode } from '../../utils/text';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

function UrgentCard({ borderColor, routeName, routeParams, ...rowProps }) {
  const navigation = useNavigation();

  return (
    <RowGroup style={[styles.card, { borderColor }]}>
      <ListRow onPress={() => navigation.navigate(routeName, routeParams)} {...rowProps} />
    </RowGroup>
  );
}

function UnlockCodeCard({ unlockCode, label, now }) {
  const remainingTime = formatTimeUntil(unlockCode.expiresAt, now);

  return (
    <UrgentCard
      aria-label={`Unlock code ${spellCode(unlockCode.code)}, ${unlockCode.vehicleModel}, expires in ${remainingTime}`}
      icon="key"
      variant="warning"
      borderColor={COLORS.accent}
      title={
        <AppText variant="section" style={styles.code}>
          {formatCode(unlockCode.code)}
        </AppText>
      }
      subtitle={joinDetails(label, `${remainingTime} left`)}
      routeName={ROUTES.UNLOCK_CODE}
      routeParams={{ unlockCodeId: unlockCode.id }}
    />
  );
}

function CheckInCard({ appointment }) {
  const isCheckedIn = appointment.status === 'checked_in';

  return (
    <UrgentCard
      icon="qr-code"
      variant="success"
      borderColor={COLORS.success}
      title={isCheckedIn ? "You're checked in" : 'Check-in is open'}
      subtitle={
        isCheckedIn
          ? 'Show your code at the desk'
          : `Check in when you reach ${appointment.centre.name}`
      }
      routeName={ROUTES.CHECK_IN}
    />
  );
}

/** What goes above the hero. Times are compared here, because Home can come from the cache. */
export default function UrgentCards({ home }) {
  const now = useNow();
  const { nextAppointment, pendingPayments, account } = home;
  const validCodes = home.unlockCodes.filter(({ expiresAt }) => !hasPassed(expiresAt, now));
  const isCheckInOpen =
    nextAppointment !== null &&
    hasPassed(nextAppointment.checkInOpensAt, now) &&
    !hasPassed(nextAppointment.endsAt, now);

  return (
    <>
      {validCodes.map((unlockCode) => (
        <UnlockCodeCard
          key={unlockCode.id}
          unlockCode={unlockCode}
          label={validCodes.length > 1 ? unlockCode.vehicleModel : 'Unlock code'}
          now={now}
        />
      ))}
      {isCheckInOpen && <CheckInCard appointment={nextAppointment} />}
      {pendingPayments.map((payment) => (
        <UrgentCard
          key={payment.id}
          icon="time"
          borderColor={COLORS.primary}
          title={`${formatCents(payment.amountCents, account.currency)} payment in progress`}
          subtitle="There is no need to pay again"
          routeName={ROUTES.PAYMENT}
          routeParams={{ paymentId: payment.id }}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2 },
  code: { fontSize: 20, letterSpacing: 1 },
});
