import ClientStateGuard from '../../components/common/ClientStateGuard';
import IconButton from '../../components/common/IconButton';
import MessageCard from '../../components/common/MessageCard';
import QueryView from '../../components/common/QueryView';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenLayout from '../../components/common/ScreenLayout';
import Skeleton from '../../components/common/Skeleton';
import SupportLink from '../../components/common/SupportLink';
import UnlockPurchaseForm from '../../components/unlock/UnlockPurchaseForm';
import { INSTALLED_STATES } from '../../constants/clientStates';
import { ROUTES } from '../../constants/routes';
import { usePaymentMethods } from '../../hooks/usePaymentMethods';
import { useProgramSettings } from '../../hooks/useProgramSettings';
import { useUnlockCodes } from '../../hooks/useUnlockCodes';
import { useDevices } from '../../hooks/useVehicles';

const NOT_OFFERED = {
  icon: 'call-outline',
  title: 'Locked out? Call us',
  message: "Your program doesn't sell unlock codes. We'll tell you what to do next.",
};
const NO_ACTIVE_DEVICE = {
  icon: 'car-sport-outline',
  title: 'No active device',
  message: 'An unlock code needs a device that is installed in one of your vehicles.',
};

export default function BuyUnlockCodeScreen({ navigation }) {
  const queries = [useProgramSettings(), useDevices(), usePaymentMethods(), useUnlockCodes()];
  const [settings, devices, methods, unlockCodes] = queries.map(({ data }) => data);
  const activeDevices = devices?.filter(({ status }) => status === 'active');
  const isLoaded = queries.every(({ data }) => data !== undefined);
  const canBuyCode = isLoaded && settings.unlockFeeCents !== null && activeDevices.length > 0;

  const header = (
    <ScreenHeader
      title="Unlock code"
      action={
        <IconButton
          icon="time-outline"
          accessibilityLabel="Unlock history"
          onPress={() => navigation.navigate(ROUTES.UNLOCK_HISTORY, undefined, { pop: true })}
        />
      }
    />
  );

  return (
    <ClientStateGuard allowedStates={INSTALLED_STATES} header={header}>
      {canBuyCode ? (
        <UnlockPurchaseForm
          header={header}
          settings={settings}
          devices={activeDevices}
          methods={methods}
          unlockCodes={unlockCodes}
        />
      ) : (
        <ScreenLayout header={header} isRefreshable>
          <QueryView
            queries={queries}
            subject="your unlock options"
            skeleton={<Skeleton blockHeights={[80]} />}
          >
            {({ unlockFeeCents }) => (
              <MessageCard {...(unlockFeeCents === null ? NOT_OFFERED : NO_ACTIVE_DEVICE)} />
            )}
          </QueryView>
          <SupportLink />
        </ScreenLayout>
      )}
    </ClientStateGuard>
  );
}
