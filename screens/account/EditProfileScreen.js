import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import DiscardChangesGuard from '../../components/common/DiscardChangesGuard';
import ErrorNotice from '../../components/common/ErrorNotice';
import ListRow from '../../components/common/ListRow';
import QueryFallback from '../../components/common/QueryFallback';
import RowGroup from '../../components/common/RowGroup';
import ScreenLayout from '../../components/common/ScreenLayout';
import Skeleton from '../../components/common/Skeleton';
import SubmitButton from '../../components/common/SubmitButton';
import TextButton from '../../components/common/TextButton';
import AddressFields from '../../components/profile/AddressFields';
import IdentityDetails from '../../components/profile/IdentityDetails';
import PhoneField from '../../components/profile/PhoneField';
import { ROUTES } from '../../constants/routes';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { useProgramSettings } from '../../hooks/useProgramSettings';
import { showSuccessToast } from '../../services/feedback';
import { createProfileFormSchema, getContactFormValues } from '../../utils/personalDetailsForm';

const TITLE = 'Profile';

function ProfileForm({ client, country, onChangeEmail }) {
  const profileUpdate = useUpdateProfile();
  const schema = useMemo(() => createProfileFormSchema(client, country), [client, country]);
  const form = useForm({
    resolver: zodResolver(schema),
    mode: 'onTouched',
    values: getContactFormValues(client, country),
    resetOptions: { keepDirtyValues: true },
  });
  const changedNames = Object.keys(form.formState.dirtyFields);
  const hasChanges = changedNames.length > 0;

  function handleSaved(savedClient) {
    form.reset(getContactFormValues(savedClient, country), { keepDirtyValues: false });
    showSuccessToast('Your profile is saved');
  }

  const handleSubmit = form.handleSubmit((details) => {
    Keyboard.dismiss();
    const changes = Object.fromEntries(changedNames.map((name) => [name, details[name]]));
    profileUpdate.mutate(changes, { onSuccess: handleSaved });
  });

  return (
    <ScreenLayout
      title={TITLE}
      footer={
        <>
          <ErrorNotice error={profileUpdate.error} />
          <SubmitButton
            label="Save changes"
            offlineReason="Reconnect to save changes."
            disabledReason={!hasChanges && 'No changes to save.'}
            isLoading={profileUpdate.isPending}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <RowGroup>
        <ListRow
          title="Email"
          subtitle={client.email}
          trailing={
            <TextButton label="Change" accessibilityLabel="Change email" onPress={onChangeEmail} />
          }
        />
      </RowGroup>
      <PhoneField form={form} nextName="addressLine" />
      <AddressFields form={form} />
      <IdentityDetails client={client} />
      <DiscardChangesGuard hasChanges={hasChanges} />
    </ScreenLayout>
  );
}

export default function EditProfileScreen({ navigation }) {
  const profileQuery = useProfile();
  const settingsQuery = useProgramSettings();

  const unloadedQuery = [profileQuery, settingsQuery].find((query) => !query.data);
  if (unloadedQuery) {
    return (
      <ScreenLayout title={TITLE}>
        <QueryFallback
          query={unloadedQuery}
          subject="your profile"
          skeleton={<Skeleton blockHeights={[68, 64, 64, 64]} />}
        />
      </ScreenLayout>
    );
  }
  return (
    <ProfileForm
      client={profileQuery.data}
      country={settingsQuery.data.country}
      onChangeEmail={() => navigation.navigate(ROUTES.EMAIL_CHANGE)}
    />
  );
}
