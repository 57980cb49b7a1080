import { useState } from 'react';
import AddCardButton from '../../components/cards/AddCardButton';
import AddCardSheet from '../../components/cards/AddCardSheet';
import SavedCardList from '../../components/cards/SavedCardList';
import ClientStateGuard from '../../components/common/ClientStateGuard';
import Footnote from '../../components/common/Footnote';
import QueryView from '../../components/common/QueryView';
import ScreenLayout from '../../components/common/ScreenLayout';
import Skeleton from '../../components/common/Skeleton';
import { PAYMENT_STATES } from '../../constants/clientStates';
import { usePaymentMethods } from '../../hooks/usePaymentMethods';

const TITLE = 'Payment methods';

export default function PaymentMethodsScreen() {
  const methodsQuery = usePaymentMethods();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <ClientStateGuard allowedStates={PAYMENT_STATES} title={TITLE}>
      <ScreenLayout title={TITLE} isRefreshable>
        <QueryView query={methodsQuery} subject="your cards" skeleton={<Skeleton rowCount={2} />}>
          {(methods) => (
            <>
              <SavedCardList methods={methods} />
              <AddCardButton onPress={() => setIsAdding(true)} />
              <Footnote icon="lock-closed-outline" text="We never store your full card number." />
              <AddCardSheet
                isOpen={isAdding}
                onClose={() => setIsAdding(false)}
                isFirstCard={methods.length === 0}
              />
            </>
          )}
        </QueryView>
      </ScreenLayout>
    </ClientStateGuard>
  );
}
