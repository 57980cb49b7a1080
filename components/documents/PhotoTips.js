import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { COLORS, SPACING } from '../../styles/tokens';
import AppText from '../common/AppText';
import HeroCard from '../common/HeroCard';
import Icon from '../common/Icon';

const TIPS = ['Use good light', 'Show every corner', 'Avoid glare and blur'];
const VIEWFINDER_PATH =
  'M2 18V8a6 6 0 0 1 6-6h10M58 2h10a6 6 0 0 1 6 6v10M74 78v10a6 6 0 0 1-6 6H58M18 94H8a6 6 0 0 1-6-6V78';

function FramedPageDrawing() {
  return (
    <Svg aria-hidden width={76} height={96} viewBox="0 0 76 96" fill="none" strokeLinecap="round">
      <Path d={VIEWFINDER_PATH} stroke={COLORS.accent} strokeWidth={3} />
      <Rect x={12} y={12} width={52} height={72} rx={5} fill={COLORS.surface} />
      <Path d="M22 26h18" stroke={COLORS.primary} strokeWidth={5} />
      <Path
        d="M22 40h32M22 50h32M22 60h32M22 70h16"
        stroke={COLORS.onDarkSecondary}
        strokeWidth={4}
      />
    </Svg>
  );
}

export default function PhotoTips() {
  return (
    <HeroCard>
      <View style={styles.content}>
        <FramedPageDrawing />
        <View style={styles.tips}>
          <AppText variant="label" color={COLORS.accent}>
            For a clear photo
          </AppText>
          {TIPS.map((tip) => (
            <View key={tip} style={styles.tip}>
              <Icon name="checkmark" size={17} color={COLORS.onDarkSuccess} />
              <AppText variant="caption" color={COLORS.onDark} style={styles.tipText}>
                {tip}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  tips: { flex: 1, gap: 6 },
  tip: { flexDirection: 'row', gap: 6 },
  tipText: { flex: 1 },
});
