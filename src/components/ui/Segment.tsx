import { StyleSheet, View, type ViewProps } from 'react-native';
import { layout } from '../../constants/layout';
import { colors, radii, spacing } from '../../constants/theme';
import { AppText, type AppTextProps } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

const HIGHLIGHT_INSET = 3;

interface SegmentProps extends TouchableProps, Pick<AppTextProps, 'maxFontSizeMultiplier'> {
  readonly label: string;
  readonly isSelected: boolean;
  /** Sizes the segment to its label instead of sharing the track equally. */
  readonly isCompact?: boolean;
}

export function SegmentTrack({ style, ...props }: ViewProps) {
  return <View role="radiogroup" {...props} style={[styles.track, style]} />;
}

/** One option of a SegmentTrack. */
export function Segment({
  label,
  isSelected,
  isCompact,
  maxFontSizeMultiplier,
  style,
  ...props
}: SegmentProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      {...props}
      style={[layout.center, styles.segment, isCompact ? styles.compact : layout.fill, style]}
    >
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.highlight]} />}
      <AppText
        variant="control"
        numberOfLines={1}
        adjustsFontSizeToFit
        isCentered
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        color={isSelected ? colors.onAccent : colors.secondaryText}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.key, backgroundColor: colors.control },
  segment: { padding: HIGHLIGHT_INSET },
  compact: { paddingHorizontal: HIGHLIGHT_INSET + spacing.small },
  highlight: {
    margin: HIGHLIGHT_INSET,
    borderRadius: radii.key - 2,
    backgroundColor: colors.accent,
  },
});
