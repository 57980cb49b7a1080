import { StyleSheet } from 'react-native';
import { COLORS, FONTS } from '../../styles/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import NavyGradient from '../common/NavyGradient';

const BRAND_ABBREVIATIONS = {
  visa: 'VISA',
  mastercard: 'MC',
  'american-express': 'AMEX',
  discover: 'DISC',
  jcb: 'JCB',
};

export default function CardBrandBadge({ brand }) {
  const abbreviation = BRAND_ABBREVIATIONS[brand];

  return (
    <NavyGradient style={styles.badge}>
      {abbreviation ? (
        <AppText variant="tag" color={COLORS.onDark} allowFontScaling={false} style={styles.text}>
          {abbreviation}
        </AppText>
      ) : (
        <Icon name="card" size={18} color={COLORS.onDark} />
      )}
    </NavyGradient>
  );
}

const styles = StyleSheet.create({
  badge: { width: 48, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
  text: { fontFamily: FONTS.extraBold, fontSize: 11, letterSpacing: 0.5 },
});
