import { useState } from 'react';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import ErrorNotice from '../../components/common/ErrorNotice';
import PageIntro from '../../components/common/PageIntro';
import QueryView from '../../components/common/QueryView';
import ScreenLayout from '../../components/common/ScreenLayout';
import Skeleton from '../../components/common/Skeleton';
import SubmitButton from '../../components/common/SubmitButton';
import SupportLink from '../../components/common/SupportLink';
import DeletionEffects from '../../components/profile/DeletionEffects';
import {
  useAccountDeletion,
  useCancelAccountDeletion,
  useRequestAccountDeletion,
} from '../../hooks/useAccountDeletion';
import { useHome } from '../../hooks/useHome';
import { formatDate } from '../../utils/dates';

const PROSPECT_WORDING = {
  title: 'This happens right away',
  description: "You haven't enrolled yet, so we keep nothing. It can't be undone.",
  actionLabel: 'Delete my account',
  confirmation: {
    title: 'Delete your account?',
    message:
      "Everything you entered is erased now, and any booking is cancelled. This can't be undone.",
    confirmLabel: 'Delete for good',
  },
};

const CLIENT_WORDING = {
  title: 'Before you ask',
  description:
    "Program staff delete your account once your device is removed. Asking doesn't end your program.",
  actionLabel: 'Request deletion',
  confirmation: {
    title: 'Request deletion?',
    message:
      'Your account works as usual until staff delete it. You can cancel the request until then.',
    confirmLabel: 'Send request',
  },
};

function CancelRequestButton() {
  const cancellation = useCancelAccountDeletion();

  return (
    <>
      <ErrorNotice error={cancellation.error} />
      <SubmitButton
        label="Cancel my request"
        variant="secondary"
        isLoading={cancellation.isPending}
        onPress={() => cancellation.mutate()}
      />
    </>
  );
}

export default function AccountDeletionScreen() {
  const homeQuery = useHome();
  const deletionQuery = useAccountDeletion();
  const deletionRequest = useRequestAccountDeletion();
  const [isConfirming, setIsConfirming] = useState(false);

  const isProspect = homeQuery.data?.client.state === 'prospect';
  const isRequested = deletionQuery.data?.status === 'pending';
  const wording = isProspect ? PROSPECT_WORDING : CLIENT_WORDING;
  const action = isRequested ? (
    <CancelRequestButton />
  ) : (
    <SubmitButton
      label={wording.actionLabel}
      variant="danger"
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <ScreenLayout
      title="Delete account"
      isRefreshable
      footer={homeQuery.data && deletionQuery.data && action}
    >
      <QueryView
        queries={[deletionQuery, homeQuery]}
        subject="your account"
        skeleton={<Skeleton blockHeights={[80]} />}
      >
        {({ requestedAt }) => (
          <>
            {isRequested ? (
              <PageIntro
                label={`Requested ${formatDate(requestedAt)}`}
                title="We have your request"
              >
                We'll email you once your account is deleted. Save any receipts or account records
                you need before then.
              </PageIntro>
            ) : (
              <PageIntro title={wording.title}>{wording.description}</PageIntro>
            )}
            <DeletionEffects isProspect={isProspect} />
          </>
        )}
      </QueryView>
      <SupportLink prompt="Questions?" />
      <ConfirmSheet
        {...wording.confirmation}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="trash-outline"
        cancelLabel="Keep my account"
        mutation={deletionRequest}
        onConfirm={() =>
          deletionRequest.mutate(undefined, { onSuccess: () => setIsConfirming(false) })
        }
      />
    </ScreenLayout>
  );
}
