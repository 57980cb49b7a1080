import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../styles/tokens';
import { DATE_FORMATS, formatCentreTime } from '../../utils/dates';
import { formatCode, spellCode } from '../../utils/text';
import AppText from '../common/AppText';
import Notice from '../common/Notice';
import PageIntro from '../common/PageIntro';
import QrCode from '../common/QrCode';
import Tag from '../common/Tag';
import VisitPass from './VisitPass';

// Below this window height, the headings and a full-size QR code push the digits off the screen.
const MIN_FULL_LAYOUT_HEIGHT = 720;

export default function CheckInCode({ appointment, now }) {
  const isCompact = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
  const { checkInCode, checkedInAt } = appointment;
  const codeLabel = `Check-in code ${spellCode(checkInCode)}`;
  useAnnouncement(`You're checked in. ${codeLabel}`);
  const statusTag = (
    <Tag
      label={`Checked in at ${formatCentreTime(checkedInAt, DATE_FORMATS.time)}`}
      variant="success"
      icon="checkmark-circle"
      style={styles.tag}
    />
  );

  return (
    <>
      {!isCompact && statusTag}
      {!isCompact && <PageIntro title="Show this at the desk" isCentered />}
      <VisitPass appointment={appointment} now={now}>
        <View accessible role="img" aria-label="Check-in QR code" style={styles.quietZone}>
          <QrCode value={checkInCode} size={isCompact ? 120 : 180} />
        </View>
        <AppText variant="amount" aria-label={codeLabel} style={styles.code}>
          {formatCode(checkInCode)}
        </AppText>
      </VisitPass>
      {isCompact && statusTag}
      <Notice message="Have this code, your licence and your vehicle keys ready for the desk." />
    </>
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'center' },
  quietZone: { padding: SPACING.sm },
  code: { letterSpacing: 3 },
});
