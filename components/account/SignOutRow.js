import { useState } from 'react';
import { useSignOut } from '../../hooks/useSignIn';
import { COLORS } from '../../styles/tokens';
import ConfirmSheet from '../common/ConfirmSheet';
import ListRow from '../common/ListRow';

export default function SignOutRow() {
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useSignOut();

  return (
    <>
      <ListRow
        title="Sign out"
        titleColor={COLORS.danger}
        icon="log-out-outline"
        variant="danger"
        trailing={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="log-out-outline"
        title="Sign out?"
        message="This erases your unlock codes, drafts and files from this phone. Your account stays as it is, and you'll need a connection to sign back in."
        confirmLabel="Sign out of this phone"
        cancelLabel="Stay signed in"
        onConfirm={() => signOut.mutate()}
        mutation={signOut}
        worksOffline
      />
    </>
  );
}
