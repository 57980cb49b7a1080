import { StyleSheet } from 'react-native';
import { COLORS } from '../../styles/tokens';
import PageIntro from '../common/PageIntro';
import RowGroup from '../common/RowGroup';
import UnlockCodeRow from './UnlockCodeRow';

/** Shows `validCodes` before the form, so that nobody pays for a code that they already have. */
export default function UnlockPurchaseIntro({ validCodes, now }) {
  if (validCodes.length === 0) {
    return (
      <PageIntro title="Locked out?">
        Your code appears as soon as you pay, and works for 72 hours.
      </PageIntro>
    );
  }

  return (
    <>
      <PageIntro title="You already have a code">Try it before you pay for another.</PageIntro>
      <RowGroup style={styles.validCodes}>
        {validCodes.map((unlockCode) => (
          <UnlockCodeRow key={unlockCode.id} unlockCode={unlockCode} now={now} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  validCodes: { borderWidth: 2, borderColor: COLORS.accent },
});
