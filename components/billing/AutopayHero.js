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
        title="One less thing to remember"
        description="We charge your balance once a month, on the day you choose."
      />
    );
  }

  const { runDate, expectedAmountCents } = draft.nextRun;
  const estimate =
    expectedAmountCents > 0 ? formatCents(expectedAmountCents, currency) : 'nothing to be due';
  return (
    <HeroCard
      label="Next charge"
      tag={draft.isUnsaved && <Tag label="Not saved yet" variant="accent" style={styles.tag} />}
      title={formatDate(runDate, DATE_FORMATS.weekday)}
      description={`Your full balance. We expect ${estimate}.`}
    />
  );
}

const styles = StyleSheet.create({
  // The tag is taller than the label, and must not move the controls when it appears.
  tag: { marginVertical: -5 },
});
