import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import EmailField from '../../components/common/EmailField';
import ErrorNotice from '../../components/common/ErrorNotice';
import IconTile from '../../components/common/IconTile';
import PageIntro from '../../components/common/PageIntro';
import ScreenLayout from '../../components/common/ScreenLayout';
import SubmitButton from '../../components/common/SubmitButton';
import SignInHelp from '../../components/signIn/SignInHelp';
import { ROUTES } from '../../constants/routes';
import { useRequestSignInCode } from '../../hooks/useSignIn';
import { emailFormSchema } from '../../utils/emailForm';

export default function SignInEmailScreen({ navigation }) {
  const codeRequest = useRequestSignInCode();
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: '' } });

  const handleSubmit = form.handleSubmit(({ email }) => {
    if (codeRequest.isPending) return;
    codeRequest.mutate(email, {
      onSuccess: () => navigation.navigate(ROUTES.SIGN_IN_CODE, { email }),
    });
  });

  return (
    <ScreenLayout
      footer={
        <SubmitButton
          label="Email me a code"
          offlineReason="Reconnect to sign in."
          isLoading={codeRequest.isPending}
          onPress={handleSubmit}
        />
      }
    >
      <IconTile icon="mail-outline" size={60} />
      <PageIntro title="What's your email?">
        Already in the program? Use the address it has for you. If you're new, we'll start your
        enrolment.
      </PageIntro>
      <EmailField form={form} autoFocus returnKeyType="send" onSubmitEditing={handleSubmit} />
      <ErrorNotice error={codeRequest.error} />
      <SignInHelp />
    </ScreenLayout>
  );
}
