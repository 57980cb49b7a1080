import { useState } from 'react';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import ListRow from '../../components/common/ListRow';
import QueryView from '../../components/common/QueryView';
import RowGroup from '../../components/common/RowGroup';
import ScreenLayout from '../../components/common/ScreenLayout';
import SectionHeader from '../../components/common/SectionHeader';
import Skeleton from '../../components/common/Skeleton';
import PolicyLinks from '../../components/profile/PolicyLinks';
import StoredDataList from '../../components/profile/StoredDataList';
import { ROUTES } from '../../constants/routes';
import { useAccountDeletion } from '../../hooks/useAccountDeletion';
import { useProgramSettings } from '../../hooks/useProgramSettings';
import { useSignOutEverywhere } from '../../hooks/useSignIn';
import { COLORS } from '../../styles/tokens';
import { formatDate } from '../../utils/dates';

export default function PrivacyScreen({ navigation }) {
  const settingsQuery = useProgramSettings();
  const deletionRequestedAt = useAccountDeletion().data?.requestedAt;
  const signOut = useSignOutEverywhere();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <ScreenLayout title="Privacy and security" isRefreshable>
      <SectionHeader title="What we store" />
      <StoredDataList />
      <QueryView query={settingsQuery} subject="the policies" skeleton={<Skeleton rowCount={2} />}>
        {(settings) => <PolicyLinks settings={settings} />}
      </QueryView>
      <SectionHeader title="Your choices" />
      <RowGroup>
        <ListRow
          icon="log-out-outline"
          title="Sign out everywhere"
          subtitle="If a phone is lost or shared"
          onPress={() => setIsConfirming(true)}
        />
        <ListRow
          icon="trash-outline"
          variant="danger"
          title="Delete account"
          titleColor={COLORS.danger}
          subtitle={deletionRequestedAt && `Requested on ${formatDate(deletionRequestedAt)}`}
          onPress={() => navigation.navigate(ROUTES.ACCOUNT_DELETION)}
        />
      </RowGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="log-out-outline"
        title="Sign out everywhere?"
        message="This signs you out on every phone, including this one. You can sign in again with your email."
        confirmLabel="Sign out all phones"
        mutation={signOut}
        onConfirm={() => signOut.mutate()}
      />
    </ScreenLayout>
  );
}
