import { useIsOffline } from '../../hooks/useIsOffline';
import { useSavePreference } from '../../hooks/usePreferences';
import { showSuccessToast } from '../../services/feedback';
import { getErrorMessage } from '../../utils/errors';
import FieldError from '../common/FieldError';
import ToggleRow from '../common/ToggleRow';

/** The switch of one news category. It moves at once, and moves back if saving fails. */
export default function NewsToggle({ category, title, isOn, ...rowProps }) {
  const saving = useSavePreference(category);
  const isOffline = useIsOffline();

  function handleChange(nextIsOn) {
    saving.mutate(nextIsOn, {
      onSuccess: () => showSuccessToast(`${title} turned ${nextIsOn ? 'on' : 'off'}`),
    });
  }

  return (
    <ToggleRow
      title={title}
      isOn={saving.isPending ? saving.variables : isOn}
      isDisabled={isOffline}
      onChange={handleChange}
      {...rowProps}
    >
      <FieldError message={saving.error && `Not saved. ${getErrorMessage(saving.error)}`} />
    </ToggleRow>
  );
}
