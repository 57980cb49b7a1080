import AutopayForm from '../../components/billing/AutopayForm';
import ClientStateGuard from '../../components/common/ClientStateGuard';
import QueryView from '../../components/common/QueryView';
import ScreenLayout from '../../components/common/ScreenLayout';
import Skeleton from '../../components/common/Skeleton';
import { ENROLLED_STATES } from '../../constants/clientStates';
import { useAutopay } from '../../hooks/useAutopay';
import { useAccount } from '../../hooks/useLedger';
import { usePaymentMethods } from '../../hooks/usePaymentMethods';
import { useProgramSettings } from '../../hooks/useProgramSettings';

export default function AutopayScreen({ route }) {
  const queries = [useAutopay(), useAccount(), usePaymentMethods(), useProgramSettings()];
  const [autopay, account, methods, settings] = queries.map((query) => query.data);

  return (
    <ClientStateGuard allowedStates={ENROLLED_STATES} title="Autopay">
      {queries.every((query) => query.data) ? (
        <AutopayForm
          autopay={autopay}
          account={account}
          methods={methods}
          minPaymentCents={settings.limits.minPaymentCents}
          replacedMethodId={route.params?.replacedMethodId}
        />
      ) : (
        <ScreenLayout title="Autopay" isRefreshable>
          <QueryView
            queries={queries}
            subject="your autopay"
            skeleton={<Skeleton blockHeights={[126]} rowCount={2} />}
          />
        </ScreenLayout>
      )}
    </ClientStateGuard>
  );
}
