import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../styles/tokens';
import AppText from './AppText';

/** A large title with an optional upper-case `label` above it and `children` as its description. */
export default function PageIntro({ label, title, children, isCentered }) {
  return (
    <View style={styles.intro}>
      {label && (
        <AppText variant="label" color={COLORS.primary} isCentered={isCentered}>
          {label}
        </AppText>
      )}
      <AppText role="heading" variant="title" isCentered={isCentered}>
        {title}
      </AppText>
      {children && <AppText isCentered={isCentered}>{children}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.xs },
});
