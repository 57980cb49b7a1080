import { ActivityIndicator } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSetDefaultMethod } from '../../hooks/usePaymentMethods';
import { showSuccessToast } from '../../services/feedback';
import { COLORS } from '../../styles/tokens';
import { formatCardLabel, formatSpokenCard } from '../../utils/cards';
import ErrorNotice from '../common/ErrorNotice';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import RowGroup from '../common/RowGroup';

export default function CardOptions({ method, onDefaultSet, onRemovePress }) {
  const isOffline = useIsOffline();
  const defaultChange = useSetDefaultMethod();

  function handleDefaultSet() {
    showSuccessToast(`${formatCardLabel(method)} is now your default`);
    onDefaultSet();
  }

  if (isOffline) {
    return (
      <Notice
        variant="neutral"
        icon="cloud-offline-outline"
        message="Reconnect to change or remove this card."
      />
    );
  }
  return (
    <>
      <RowGroup>
        {!method.isDefault && !method.isExpired && (
          <ListRow
            aria-label={`Make ${formatSpokenCard(method)} the default`}
            icon="star-outline"
            title="Make default"
            subtitle="Selected first when you pay"
            disabled={defaultChange.isPending}
            trailing={defaultChange.isPending ? <ActivityIndicator color={COLORS.primary} /> : null}
            onPress={() => defaultChange.mutate(method.id, { onSuccess: handleDefaultSet })}
          />
        )}
        <ListRow
          aria-label={`Remove ${formatSpokenCard(method)}`}
          icon="trash-outline"
          variant="danger"
          title="Remove card"
          titleColor={COLORS.danger}
          onPress={onRemovePress}
        />
      </RowGroup>
      <ErrorNotice error={defaultChange.error} />
    </>
  );
}
