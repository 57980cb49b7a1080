import { useProgramSettings } from '../../hooks/useProgramSettings';
import { openDialler } from '../../services/externalLinks';
import { formatPhoneNumber } from '../../utils/phoneNumbers';
import TextButton from './TextButton';

/** Calls the program's support number. */
export default function SupportLink({ prompt = 'Need help?', color }) {
  const supportPhone = useProgramSettings().data?.supportPhone;
  if (!supportPhone) return null;

  return (
    <TextButton
      label={`${prompt} Call ${formatPhoneNumber(supportPhone)}`}
      color={color}
      onPress={() => openDialler(supportPhone)}
    />
  );
}
