import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { COLORS } from '../../styles/tokens';
import { DATE_FORMATS, formatDate, formatTimeUntil } from '../../utils/dates';
import { formatCode, formatVehicleName, joinDetails, spellCode } from '../../utils/text';
import { isUnlockCodeValid } from '../../utils/unlockCodes';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';

function describeValidity({ expiresAt, issuedAt, isRefunded }, isValid, now) {
  if (isValid) return `Expires in ${formatTimeUntil(expiresAt, now)}`;
  return joinDetails(
    `Bought ${formatDate(issuedAt, DATE_FORMATS.day)}`,
    isRefunded ? 'Refunded' : 'Expired',
  );
}

export default function UnlockCodeRow({ unlockCode, now }) {
  const navigation = useNavigation();
  const isValid = isUnlockCodeValid(unlockCode, now);
  const vehicleName = formatVehicleName(unlockCode.vehicle);
  const validity = describeValidity(unlockCode, isValid, now);

  return (
    <ListRow
      aria-label={`Code ${spellCode(unlockCode.code)}, ${vehicleName}, ${validity}`}
      icon={isValid ? 'key' : 'key-outline'}
      variant={isValid ? 'warning' : 'neutral'}
      title={
        <AppText
          variant="section"
          color={isValid ? COLORS.text : COLORS.textMuted}
          style={styles.code}
        >
          {formatCode(unlockCode.code)}
        </AppText>
      }
      subtitle={vehicleName}
      onPress={() => navigation.navigate(ROUTES.UNLOCK_CODE, { unlockCodeId: unlockCode.id })}
    >
      <AppText
        variant={isValid ? 'captionStrong' : 'caption'}
        color={isValid ? COLORS.success : undefined}
      >
        {validity}
      </AppText>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 1 },
});
