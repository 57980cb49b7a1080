import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import { showSuccessToast } from '../../services/feedback';
import { SPACING } from '../../styles/tokens';
import { formatDuration } from '../../utils/dates';
import AppText from './AppText';
import CodeInput, { CODE_LENGTH } from './CodeInput';
import ErrorNotice from './ErrorNotice';
import IconTile from './IconTile';
import PageIntro from './PageIntro';
import ScreenLayout from './ScreenLayout';
import SubmitButton from './SubmitButton';
import TextButton from './TextButton';

const RESEND_DELAY_SECONDS = 30;
const REFUSAL_CODES = ['CODE_INCORRECT', 'CODE_EXPIRED'];

function ResendControl({ sentAt, isSending, onResend }) {
  const isOffline = useIsOffline();
  const elapsedSeconds = Math.max(0, Math.round((useNow(1000) - sentAt) / 1000));
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  if (remainingSeconds > 0) {
    return (
      <AppText variant="caption">Send a new code in {formatDuration(remainingSeconds)}</AppText>
    );
  }
  return (
    <TextButton label="Send a new code" isDisabled={isSending || isOffline} onPress={onResend} />
  );
}

/**
 * A whole screen for entering the one-time code that was just sent to `email`.
 *
 * @param {object} props
 * @param {object} props.verification A mutation of `{ email, code }`.
 * @param {object} props.codeRequest A mutation of `email`, which sends a new code.
 */
export default function CodeEntry({
  email,
  verification,
  codeRequest,
  submitLabel,
  onChangeEmail,
  children,
}) {
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(() => new Date());
  const isOffline = useIsOffline();

  function submitCode(enteredCode) {
    codeRequest.reset();
    verification.mutate(
      { email, code: enteredCode },
      { onError: (error) => REFUSAL_CODES.includes(error.code) && setCode('') },
    );
  }

  function handleCodeChange(nextCode) {
    if (verification.isPending || nextCode === code) return;
    verification.reset();
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH && !isOffline) submitCode(nextCode);
  }

  function handleResend() {
    verification.reset();
    codeRequest.mutate(email, {
      onSuccess() {
        setCode('');
        setSentAt(new Date());
        showSuccessToast('We sent a new code');
      },
    });
  }

  return (
    <ScreenLayout
      footer={
        <SubmitButton
          label={submitLabel}
          disabledReason={code.length < CODE_LENGTH && 'Enter all 6 digits.'}
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <IconTile icon="mail-open-outline" size={60} />
      <PageIntro title="Check your email">
        We sent a 6-digit code to <AppText variant="strong">{email}</AppText>. It works for 10
        minutes.
      </PageIntro>
      <CodeInput
        code={code}
        onChange={handleCodeChange}
        hasError={REFUSAL_CODES.includes(verification.error?.code)}
      />
      <ErrorNotice error={verification.error ?? codeRequest.error} />
      <View style={styles.actions}>
        <ResendControl sentAt={sentAt} isSending={codeRequest.isPending} onResend={handleResend} />
        <TextButton label="Change email" onPress={onChangeEmail} />
      </View>
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginTop: -SPACING.sm,
  },
});
