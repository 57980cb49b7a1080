import { StyleSheet } from 'react-native';
import { DATE_FORMATS, formatDate } from '../../utils/dates';
import { formatCents } from '../../utils/money';
import HeroCard from '../common/HeroCard';
import Tag from '../common/Tag';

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
      ? `Your full balance. We expect ${formatCents(expectedAmountCents, currency)}.`
      : 'Your full balance, if anything is due.';
  return (
    <HeroCard
      label="Next charge"
      tag={draft.isUnsaved && <Tag label="Not saved yet" variant="accent" style={styles.tag} />}
      title={formatDate(runDate, DATE_FORMATS.weekday)}
      description={description}
    />
  );
}

const styles = StyleSheet.create({
  // The tag is taller than the label, and must not move the controls when it appears.
  tag: { marginVertical: -5 },
});
