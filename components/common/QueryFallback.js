import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../utils/errors';
import MessageCard from './MessageCard';
import Skeleton from './Skeleton';

const EXPLAINED_ERROR_CODES = [
  'NETWORK_ERROR',
  'NOT_FOUND',
  'PROGRAM_NOT_CONFIGURED',
  'STATE_NOT_ALLOWED',
];

/** The offline, error or loading state of a query that has no data. `subject` is "your notes". */
export default function QueryFallback({ query, subject, skeleton = <Skeleton /> }) {
  const isOffline = useIsOffline();

  if (isOffline) {
    return (
      <MessageCard
        icon="cloud-offline-outline"
        variant="neutral"
        title="This needs a connection"
        message={`We'll load ${subject} as soon as you're back online.`}
      />
    );
  }
  if (!query.isError) return skeleton;

  const isExplained = EXPLAINED_ERROR_CODES.includes(query.error.code);
  return (
    <MessageCard
      icon="warning-outline"
      variant="danger"
      title={`We couldn't load ${subject}`}
      message={
        isExplained
          ? getErrorMessage(query.error)
          : 'The fault is on our side, and nothing is lost. Try again in a moment.'
      }
      actionLabel="Try again"
      onAction={() => query.refetch()}
    />
  );
}
