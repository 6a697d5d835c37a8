import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { layout } from '../../../constants/layout';
import { colors, radii } from '../../../constants/theme';
import { clampNumber } from '../../../utils/numbers';

const MAX_VISIBLE_STEP_COUNT = 5;
const TEXT_COLORS = {
  done: colors.onAccent,
  current: colors.accentText,
  upcoming: colors.quietText,
};

function getStepStatus(index: number, currentIndex: number): keyof typeof TEXT_COLORS {
  if (index === currentIndex) return 'current';
  return index < currentIndex ? 'done' : 'upcoming';
}

/** The steps around the current one. */
export function TempoSteps({
  tempos,
  currentIndex,
}: {
  readonly tempos: readonly number[];
  readonly currentIndex: number;
}) {
  const firstIndex = clampNumber(
    currentIndex - 2,
    0,
    Math.max(0, tempos.length - MAX_VISIBLE_STEP_COUNT),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${Math.min(currentIndex + 1, tempos.length)} of ${tempos.length}`}
      style={styles.row}
    >
      {tempos.slice(firstIndex, firstIndex + MAX_VISIBLE_STEP_COUNT).map((tempoBpm, offset) => {
        const status = getStepStatus(firstIndex + offset, currentIndex);
        return (
          <Fragment key={tempoBpm}>
            {offset > 0 && (
              <View
                style={[styles.connector, status === 'upcoming' ? styles.upcoming : styles.done]}
              />
            )}
            <View style={[layout.center, styles.step, styles[status]]}>
              <AppText variant="control" color={TEXT_COLORS[status]} maxFontSizeMultiplier={1.3}>
                {tempoBpm}
              </AppText>
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  connector: { flex: 1, height: 2 },
  step: { width: 44, height: 44, borderRadius: radii.round },
  done: { backgroundColor: colors.accent },
  current: { borderWidth: 2, borderColor: colors.accent },
  upcoming: { backgroundColor: colors.control },
});
