import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { LEDGER_ENTRY_KINDS } from '../../constants/ledgerEntryKinds';
import { ROUTES } from '../../constants/routes';
import { SPACING } from '../../styles/tokens';
import { describeLedgerEntry } from '../../utils/balance';
import { formatCents } from '../../utils/money';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';
import Touchable from '../common/Touchable';

function TextLine({ variant, text, amountText }) {
  return (
    <View style={styles.line}>
      <AppText variant={variant} style={styles[variant]}>
        {text}
      </AppText>
      <AppText variant={variant}>{amountText}</AppText>
    </View>
  );
}

/** The row of a payment or a refund opens its receipt. */
export default function LedgerEntryRow({ entry, currency }) {
  const navigation = useNavigation();
  const { kind, amountCents, balanceAfterCents, paymentId } = entry;
  const { label, icon, variant } = LEDGER_ENTRY_KINDS[kind];
  const balanceAmount = formatCents(Math.abs(balanceAfterCents), currency);
  const Container = paymentId ? Touchable : View;

  return (
    <Container
      accessible
      onPress={paymentId ? () => navigation.navigate(ROUTES.PAYMENT, { paymentId }) : undefined}
      style={styles.row}
    >
      <IconTile icon={icon} variant={variant} />
      <View style={styles.lines}>
        <TextLine variant="strong" text={label} amountText={formatCents(amountCents, currency)} />
        <TextLine
          variant="caption"
          text={describeLedgerEntry(entry)}
          amountText={`${balanceAfterCents < 0 ? 'In credit' : 'Balance'} ${balanceAmount}`}
        />
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  lines: { flex: 1 },
  // The amount moves to its own line when it would leave the text less than its basis.
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  strong: { flexGrow: 1, flexShrink: 1 },
  caption: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
});
