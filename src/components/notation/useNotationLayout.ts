import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, TOUCH_TARGET } from '../../constants/theme';
import { useSetting } from '../../hooks/useSetting';
import type { MatraInterval, Section } from '../../music/model';
import { layOutNotation, MIN_NOTATION_FONT_SIZE, type NotationLayout } from '../../music/notation';
import { clampNumber } from '../../utils/numbers';

const MAX_FONT_SCALE = 1.5;

interface NotationFrame extends Partial<MatraInterval> {
  readonly width: number;
  readonly zoom?: number;
  readonly headingHeight: number;
}

/** Lays out `sections` in the user's script, scaled by the zoom and the system text size. */
export function useNotationLayout(
  sections: readonly Section[],
  frame: NotationFrame,
): NotationLayout {
  const { width, headingHeight, zoom = 1, startIndex = 0, endIndex = Infinity } = frame;
  const [script] = useSetting('script');
  const scale = zoom * clampNumber(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  const options = useMemo(
    () => ({
      width,
      script,
      scale,
      headingHeight,
      minFontSize: MIN_NOTATION_FONT_SIZE * scale,
      minColumnWidth: TOUCH_TARGET * scale,
      window: { startIndex, endIndex },
    }),
    [width, script, scale, headingHeight, startIndex, endIndex],
  );
  return useMemo(() => layOutNotation(sections, options), [sections, options]);
}

/** The width of notation that spans the screen, known before the first layout event. */
export function useFullNotationWidth(): number {
  const insets = useSafeAreaInsets();
  return useWindowDimensions().width - insets.left - insets.right - 2 * spacing.notation;
}
