import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { COLORS, SPACING } from '../../styles/tokens';
import { DATE_FORMATS, formatCentreTime } from '../../utils/dates';
import { formatCode, spellCode } from '../../utils/text';
import AppText from '../common/AppText';
import Notice from '../common/Notice';
import PageIntro from '../common/PageIntro';
import Tag from '../common/Tag';
import VisitPass from './VisitPass';

const QR_CODE_SIZE = 180;

export default function CheckInCode({ appointment, now }) {
  const { checkInCode, checkedInAt } = appointment;
  const codeLabel = `Check-in code ${spellCode(checkInCode)}`;
  useAnnouncement(`You're checked in. ${codeLabel}`);

  return (
    <>
      <Tag
        label={`Checked in at ${formatCentreTime(checkedInAt, DATE_FORMATS.time)}`}
        variant="success"
        icon="checkmark-circle"
        style={styles.tag}
      />
      <PageIntro title="Show this at the desk" isCentered />
      <VisitPass appointment={appointment} now={now}>
        <View accessible role="img" aria-label="Check-in QR code" style={styles.quietZone}>
          <QRCode value={checkInCode} size={QR_CODE_SIZE} color={COLORS.navy} />
        </View>
        <AppText variant="amount" aria-label={codeLabel} style={styles.code}>
          {formatCode(checkInCode)}
        </AppText>
      </VisitPass>
      <Notice message="Have your licence and vehicle keys ready." />
    </>
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'center' },
  quietZone: { padding: SPACING.sm },
  code: { letterSpacing: 3 },
});
