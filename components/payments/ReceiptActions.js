import { useNavigation } from '@react-navigation/native';
import { getReceiptFile } from '../../api/payments';
import { useHome } from '../../hooks/useHome';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useShareFile } from '../../hooks/useShareFile';
import { getRetryRoute } from '../../utils/payments';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Footnote from '../common/Footnote';

export default function ReceiptActions({ payment }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const sharing = useShareFile();
  const retryRoute = getRetryRoute(payment, useHome().data);

  return (
    <>
      {isOffline && <Footnote text="Reconnect to share this receipt." />}
      <ButtonRow>
        <Button
          label="Share PDF"
          icon="share-outline"
          variant="secondary"
          isDisabled={isOffline}
          isLoading={sharing.isPending}
          onPress={() => sharing.mutate(getReceiptFile(payment))}
        />
        {retryRoute ? (
          <Button
            label="Try again"
            onPress={() => navigation.replace(retryRoute.name, retryRoute.params)}
          />
        ) : (
          <Button label="Done" onPress={() => navigation.goBack()} />
        )}
      </ButtonRow>
    </>
  );
}
