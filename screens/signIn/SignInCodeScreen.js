import CodeEntry from '../../components/common/CodeEntry';
import SignInHelp from '../../components/signIn/SignInHelp';
import { useRequestSignInCode, useVerifySignInCode } from '../../hooks/useSignIn';

export default function SignInCodeScreen({ navigation, route }) {
  const verification = useVerifySignInCode();
  const codeRequest = useRequestSignInCode();

  return (
    <CodeEntry
      email={route.params.email}
      verification={verification}
      codeRequest={codeRequest}
      submitLabel="Sign in"
      onChangeEmail={() => navigation.goBack()}
    >
      <SignInHelp />
    </CodeEntry>
  );
}
