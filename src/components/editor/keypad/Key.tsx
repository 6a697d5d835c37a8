import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../../constants/layout';
import { colors, radii } from '../../../constants/theme';
import { useRuntime } from '../../../contexts/RuntimeContext';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useIsShort } from '../../../hooks/useIsShort';
import { describeUnit } from '../../../music/notation';
import { isSoundUnit, type Unit } from '../../../music/units';
import { UnitGlyph } from '../../notation/UnitLine';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';
import { Touchable, type TouchableProps } from '../../ui/Touchable';

export const KEY_GAP = 4.5;
const KEY_HEIGHT = 46;
const SHORT_KEY_HEIGHT = 36;

export function useKeyHeight(): number {
  return useIsShort() ? SHORT_KEY_HEIGHT : KEY_HEIGHT;
}

interface KeyProps extends TouchableProps {
  readonly onPress: () => void;
}

function Key({ onPress, style, ...props }: KeyProps) {
  const { playHaptic } = useRuntime().services;
  const height = useKeyHeight();
  function pressKey(): void {
    playHaptic('light');
    onPress();
  }
  return (
    <Touchable
      {...props}
      onPress={pressKey}
      style={[layout.center, styles.key, { height }, style]}
    />
  );
}

interface UnitKeyProps {
  readonly unit: Unit;
  readonly isOutsideRaag?: boolean;
  /** Small text in the corner, which separates keys that print alike. */
  readonly hint?: string;
  readonly onPress: (unit: Unit) => void;
}

export function UnitKey({ unit, isOutsideRaag, hint, onPress }: UnitKeyProps) {
  return (
    <Key
      aria-label={[describeUnit(unit), hint, isOutsideRaag && 'outside raag']
        .filter(Boolean)
        .join(', ')}
      testID={`key-${isSoundUnit(unit) ? unit.value : unit.kind}`}
      isRepeatable
      onPress={() => onPress(unit)}
      style={isOutsideRaag && styles.dimmed}
    >
      <UnitGlyph
        unit={unit}
        fontSize={unit.kind === 'bol' ? 15 : 18}
        color={isOutsideRaag ? colors.quietText : colors.text}
      />
      {hint !== undefined && (
        <AppText
          variant="caption"
          color={colors.secondaryText}
          maxFontSizeMultiplier={1}
          style={styles.hint}
        >
          {hint}
        </AppText>
      )}
    </Key>
  );
}

interface ActionKeyProps extends KeyProps {
  readonly label: string;
  /** Shown in place of the label. */
  readonly icon?: IconName;
  /** Makes the key a toggle. */
  readonly isOn?: boolean;
}

export function ActionKey({ label, icon, isOn, style, ...props }: ActionKeyProps) {
  const isNarrow = useIsNarrow();
  const color = isOn ? colors.onAccent : colors.secondaryText;
  const toggleProps = isOn === undefined ? {} : ({ role: 'switch', 'aria-checked': isOn } as const);
  return (
    <Key
      aria-label={label}
      {...toggleProps}
      {...props}
      style={[isOn ? styles.toggledOn : styles.action, style]}
    >
      {icon ? (
        <Icon name={icon} color={color} />
      ) : (
        <AppText
          variant="control"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          style={isNarrow && styles.narrowLabel}
        >
          {label}
        </AppText>
      )}
    </Key>
  );
}

export function KeyRow({ children }: { readonly children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

export function KeyRows({ children }: { readonly children: ReactNode }) {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({
  rows: { gap: KEY_GAP },
  row: { flexDirection: 'row', gap: KEY_GAP },
  key: {
    flex: 1,

    borderRadius: radii.key,
    backgroundColor: colors.key,
  },
  hint: { position: 'absolute', top: 0, right: 4, fontSize: 11 },
  dimmed: { backgroundColor: colors.dimKey },
  action: { backgroundColor: colors.accentFill },
  toggledOn: { backgroundColor: colors.accent },
  narrowLabel: { fontSize: 11, letterSpacing: -0.2 },
});
