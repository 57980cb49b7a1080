import { COLORS } from '../../styles/tokens';
import { DATE_FORMATS, formatDate } from '../../utils/dates';
import { formatCents } from '../../utils/money';
import HeroCard from '../common/HeroCard';
import Tag from '../common/Tag';

const UNSAVED_TAG = { label: 'Not saved yet', variant: 'accent' };
const ACTIVE_TAG = {
  label: 'Autopay is on',
  variant: 'onDark',
  icon: 'checkmark-circle',
  iconColor: COLORS.onDarkSuccess,
};

export default function AutopayHero({ draft, currency }) {
  if (!draft.enabled) {
    return (
      <HeroCard
        label="Autopay is off"
        title="Set it up once"
        description="Your balance gets paid each month."
      />
    );
  }

  const { runDate, expectedAmountCents } = draft.nextRun;
  const description =
    expectedAmountCents > 0
      ? `Your full balance, about ${formatCents(expectedAmountCents, currency)}`
      : 'Your full balance, if any';
  return (
    <HeroCard
      label="Next charge"
      tag={<Tag {...(draft.isUnsaved ? UNSAVED_TAG : ACTIVE_TAG)} />}
      title={formatDate(runDate, DATE_FORMATS.weekday)}
      description={description}
    />
  );
}
