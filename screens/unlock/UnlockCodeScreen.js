import * as Clipboard from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/common/Button';
import ButtonRow from '../../components/common/ButtonRow';
import DialRings from '../../components/common/DialRings';
import MessageCard from '../../components/common/MessageCard';
import NavyScreenLayout from '../../components/common/NavyScreenLayout';
import QueryView from '../../components/common/QueryView';
import ScreenLayout from '../../components/common/ScreenLayout';
import Skeleton from '../../components/common/Skeleton';
import SupportLink from '../../components/common/SupportLink';
import UnlockCodeDisplay from '../../components/unlock/UnlockCodeDisplay';
import { ROUTES } from '../../constants/routes';
import { useNow } from '../../hooks/useNow';
import { useCanBuyUnlockCode, useUnlockCode } from '../../hooks/useUnlockCodes';
import { showSuccessToast } from '../../services/feedback';
import { COLORS } from '../../styles/tokens';
import { isUnlockCodeValid } from '../../utils/unlockCodes';

async function copyCode({ code }) {
  await Clipboard.setStringAsync(code);
  showSuccessToast('Code copied');
}

export default function UnlockCodeScreen({ navigation, route }) {
  const unlockCodeQuery = useUnlockCode(route.params.unlockCodeId);
  const canBuyCode = useCanBuyUnlockCode();
  const now = useNow();
  const unlockCode = unlockCodeQuery.data;
  const openScreen = (name, params) => navigation.navigate(name, params, { pop: true });

  if (!unlockCode) {
    return (
      <ScreenLayout title="Unlock code">
        <QueryView
          query={unlockCodeQuery}
          subject="your code"
          skeleton={<Skeleton blockHeights={[120, 140]} rowCount={0} />}
        >
          {() => (
            <MessageCard
              icon="key-outline"
              title="This isn't a recent code"
              message="Every code you have bought is in your unlock history."
              actionLabel="Open unlock history"
              onAction={() => navigation.popTo(ROUTES.UNLOCK_HISTORY)}
            />
          )}
        </QueryView>
        <SupportLink />
      </ScreenLayout>
    );
  }

  const isExpired = !isUnlockCodeValid(unlockCode, now);

  return (
    <NavyScreenLayout background={<DialRings size={580} style={styles.dial} />}>
      <UnlockCodeDisplay unlockCode={unlockCode} isExpired={isExpired} />
      <View style={styles.actions}>
        <SupportLink prompt={isExpired ? 'Need help?' : 'Not working?'} color={COLORS.accent} />
        <ButtonRow>
          {!isExpired && (
            <Button
              label="Copy"
              icon="copy-outline"
              variant="secondaryOnDark"
              isCompact
              onPress={() => copyCode(unlockCode)}
            />
          )}
          {isExpired && canBuyCode && (
            <Button
              label="New code"
              icon="key-outline"
              variant="secondaryOnDark"
              isCompact
              onPress={() => navigation.popTo(ROUTES.BUY_UNLOCK_CODE)}
            />
          )}
          {unlockCode.paymentId && (
            <Button
              label="Receipt"
              icon="receipt-outline"
              variant="secondaryOnDark"
              isCompact
              onPress={() => openScreen(ROUTES.PAYMENT, { paymentId: unlockCode.paymentId })}
            />
          )}
        </ButtonRow>
        <Button label="Done" variant="primaryOnDark" onPress={() => navigation.goBack()} />
      </View>
    </NavyScreenLayout>
  );
}

const styles = StyleSheet.create({
  dial: { top: '7%', alignSelf: 'center' },
  actions: { gap: 10 },
});
