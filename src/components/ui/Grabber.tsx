import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { colors, radii } from '../../constants/theme';

export const GRABBER_HEIGHT = 24;

export function Grabber() {
  return (
    <View style={[layout.center, styles.area]}>
      <View style={styles.bar} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { height: GRABBER_HEIGHT },
  bar: { width: 40, height: 4, borderRadius: radii.round, backgroundColor: colors.vibhagLine },
});
