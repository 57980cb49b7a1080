import { useAnnouncement } from '../../hooks/useAnnouncement';
import { isOutcomeUnknown } from '../../utils/payments';
import ErrorNotice from '../common/ErrorNotice';
import Notice from '../common/Notice';

const UNKNOWN_OUTCOME_MESSAGE =
  "We couldn't confirm your payment. It's safe to try again: you won't be charged twice.";

/** The refusal or the unknown outcome of a payment request. Renders nothing without an `error`. */
export default function SubmissionNotice({ error }) {
  const message = error && isOutcomeUnknown(error) && UNKNOWN_OUTCOME_MESSAGE;
  useAnnouncement(message);

  return message ? <Notice variant="warning" message={message} /> : <ErrorNotice error={error} />;
}
