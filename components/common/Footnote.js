import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';

export default function Footnote({ text, icon, color = COLORS.textMuted }) {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="caption" color={color} isCentered={!icon} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
