import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { colors, radii, spacing } from '../../constants/theme';
import { AppText } from './AppText';

interface StatTileProps {
  readonly label: string;
  readonly value: string | number;
  readonly color?: string;
  readonly testID?: string;
}

export function StatTile({ label, value, color, testID }: StatTileProps) {
  return (
    <View accessible style={[layout.center, styles.tile]}>
      <AppText variant="title" color={color} isCentered testID={testID}>
        {value}
      </AppText>
      <AppText variant="label" isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    paddingVertical: spacing.small,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
