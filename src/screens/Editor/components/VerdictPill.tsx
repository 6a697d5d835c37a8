import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { TONES } from '../../../components/ui/Badge';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { layout } from '../../../constants/layout';
import { radii, spacing, TOUCH_TARGET } from '../../../constants/theme';
import { LiveVerdictContext } from '../../../contexts/LiveVerdictContext';
import { useIsNarrow } from '../../../hooks/useIsNarrow';

// The unit in "1 matra late", which a narrow toolbar has no room for.
const MATRA_UNIT = / matras?(?= [a-z])/;

/** The mukhda's labels are too long for one line of a phone's toolbar. */
function shortenLabel(label: string): string {
  return label.replace('Lands on the mukhda', 'On mukhda').replace('the mukhda', 'mukhda');
}

export function VerdictPill({ onPress }: { readonly onPress: () => void }) {
  const verdict = use(LiveVerdictContext);
  const { color, fill, icon } = TONES[verdict.tone];
  const isNarrow = useIsNarrow();
  const lines = shortenLabel(verdict.label).replace(' · ', '\n');
  return (
    <View style={styles.slot}>
      <Touchable
        aria-label={`Check: ${verdict.label}`}
        testID="checker-open"
        onPress={onPress}
        style={[styles.pill, { backgroundColor: fill }]}
      >
        {!isNarrow && <Icon name={icon} size={16} color={color} />}
        <AppText
          variant="badge"
          color={color}
          isCentered
          maxFontSizeMultiplier={1.3}
          style={layout.shrink}
        >
          {isNarrow ? lines.replace(MATRA_UNIT, '') : lines}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, alignItems: 'flex-end', paddingRight: spacing.small },
  pill: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    borderRadius: radii.sheet,
  },
});
