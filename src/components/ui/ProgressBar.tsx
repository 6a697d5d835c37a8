import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { colors, radii } from '../../constants/theme';
import { AppText } from './AppText';

interface ProgressBarProps {
  readonly label: string;
  /** An integer from 0 to 100. */
  readonly percent: number;
}

export function ProgressBar({ label, percent }: ProgressBarProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={layout.stack}
    >
      <View style={layout.row}>
        <AppText variant="control" style={layout.fill}>
          {label}
        </AppText>
        <AppText variant="detail">{percent}%</AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.round, backgroundColor: colors.control },
  fill: { height: 6, borderRadius: radii.round, backgroundColor: colors.accent },
});
