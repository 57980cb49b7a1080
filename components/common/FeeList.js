import { formatCents } from '../../utils/money';
import DetailRow from './DetailRow';
import RowGroup from './RowGroup';

/** @param {{ settings: import('../../api/schema').ProgramSettings }} props */
export default function FeeList({ settings }) {
  const { enrolmentFeeCents, monthlyFeeCents, unlockFeeCents, currency } = settings;

  return (
    <RowGroup>
      <DetailRow label="Enrolment, once" value={formatCents(enrolmentFeeCents, currency)} />
      <DetailRow label="Each month, per vehicle" value={formatCents(monthlyFeeCents, currency)} />
      {unlockFeeCents !== null && (
        <DetailRow label="Unlock code, if needed" value={formatCents(unlockFeeCents, currency)} />
      )}
    </RowGroup>
  );
}
