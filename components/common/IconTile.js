import { StyleSheet, View } from 'react-native';
import { SIZES, VARIANTS } from '../../styles/tokens';
import Icon from './Icon';

export default function IconTile({ icon, variant = 'info', size = SIZES.iconTile }) {
  const { color, tint } = VARIANTS[variant];
  const shape = { width: size, height: size, borderRadius: size * 0.31 };

  return (
    <View style={[styles.tile, shape, { backgroundColor: tint }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
