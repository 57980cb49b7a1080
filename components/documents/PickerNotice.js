import { useAnnouncement } from '../../hooks/useAnnouncement';
import { openPhoneSettings } from '../../services/externalLinks';
import { getErrorMessage } from '../../utils/errors';
import ErrorNotice from '../common/ErrorNotice';
import Notice from '../common/Notice';

function CameraDeniedNotice({ message }) {
  useAnnouncement(message);
  return (
    <Notice
      variant="warning"
      message={message}
      actionLabel="Open Settings"
      onAction={openPhoneSettings}
    />
  );
}

/** Explains the error of a `useDocumentPicker` mutation. Renders nothing without one. */
export default function PickerNotice({ error }) {
  if (error?.code !== 'CAMERA_DENIED') return <ErrorNotice error={error} />;
  return <CameraDeniedNotice message={getErrorMessage(error)} />;
}
