import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import CodeEntry from '../../components/common/CodeEntry';
import EmailField from '../../components/common/EmailField';
import ErrorNotice from '../../components/common/ErrorNotice';
import IconTile from '../../components/common/IconTile';
import Notice from '../../components/common/Notice';
import PageIntro from '../../components/common/PageIntro';
import ScreenLayout from '../../components/common/ScreenLayout';
import SubmitButton from '../../components/common/SubmitButton';
import { useProfile, useRequestEmailChange, useVerifyEmailChange } from '../../hooks/useProfile';
import { showSuccessToast } from '../../services/feedback';
import { emailFormSchema } from '../../utils/emailForm';

export default function EmailChangeScreen({ navigation }) {
  const codeRequest = useRequestEmailChange();
  const verification = useVerifyEmailChange();
  const [unverifiedEmail, setUnverifiedEmail] = useState(null);
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: '' } });

  // The profile also shows a change whose reply was lost, when its code can no longer be retried.
  const isEmailChanged = useProfile().data?.email === unverifiedEmail;
  useEffect(() => {
    if (!isEmailChanged) return;
    showSuccessToast('Your email is changed');
    navigation.goBack();
  }, [isEmailChanged, navigation]);

  const handleSubmit = form.handleSubmit(({ email }) => {
    if (codeRequest.isPending) return;
    verification.reset();
    codeRequest.mutate(email, { onSuccess: () => setUnverifiedEmail(email) });
  });

  if (unverifiedEmail) {
    return (
      <CodeEntry
        email={unverifiedEmail}
        verification={verification}
        codeRequest={codeRequest}
        submitLabel="Confirm new email"
        onChangeEmail={() => setUnverifiedEmail(null)}
      />
    );
  }
  return (
    <ScreenLayout
      footer={
        <SubmitButton
          label="Send a code"
          offlineReason="Reconnect to change your email."
          isLoading={codeRequest.isPending}
          onPress={handleSubmit}
        />
      }
    >
      <IconTile icon="mail-outline" size={60} />
      <PageIntro title="Change your email">
        We'll send a code to the new address to check that it's yours.
      </PageIntro>
      <EmailField
        form={form}
        label="New email address"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={handleSubmit}
      />
      <ErrorNotice error={codeRequest.error} />
      <Notice message="You'll sign in with the new address from then on. We'll tell your old address and sign out your other phones." />
    </ScreenLayout>
  );
}
