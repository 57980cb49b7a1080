import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COLORS, SPACING } from '../../styles/tokens';
import AppText from '../common/AppText';
import Tag from '../common/Tag';
import PreviewPlaceholder from './PreviewPlaceholder';

const PAGE_PATH = 'M9 1h46l20 20v66a8 8 0 0 1-8 8H9a8 8 0 0 1-8-8V9a8 8 0 0 1 8-8z';
const FOLDED_CORNER_PATH = 'M55 1l20 20H61a6 6 0 0 1-6-6z';

/** A drawing that represents a PDF, whose pages the app does not render. */
export default function PdfPreview({ caption, minHeight }) {
  return (
    <PreviewPlaceholder minHeight={minHeight}>
      <View>
        <Svg aria-hidden width={76} height={96} strokeLinecap="round">
          <Path d={PAGE_PATH} fill={COLORS.surface} stroke={COLORS.disabled} strokeWidth={2} />
          <Path d={FOLDED_CORNER_PATH} fill={COLORS.disabled} />
          <Path d="M16 24h22" stroke={COLORS.primary} strokeWidth={6} />
          <Path d="M16 42h44M16 54h44M16 66h24" stroke={COLORS.disabled} strokeWidth={5} />
        </Svg>
        <Tag label="PDF" variant="accent" style={styles.badge} />
      </View>
      {caption && (
        <AppText variant="captionStrong" isCentered style={styles.caption}>
          {caption}
        </AppText>
      )}
    </PreviewPlaceholder>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', right: -SPACING.lg, bottom: SPACING.sm },
  caption: { maxWidth: '100%', marginTop: SPACING.sm },
});
