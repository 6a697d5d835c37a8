import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, TOUCH_TARGET } from '../../constants/theme';
import { useSetting } from '../../hooks/useSetting';
import type { Section } from '../../music/model';
import {
  layOutNotation,
  MIN_NOTATION_FONT_SIZE,
  type LayoutFilter,
  type NotationLayout,
  type Script,
} from '../../music/notation';
import { clampNumber } from '../../utils/numbers';

const MAX_FONT_SCALE = 1.5;

interface NotationFrame extends LayoutFilter {
  readonly width: number;
  readonly zoom?: number;
  readonly headingHeight: number;
  /** Before scaling. Defaults to a touch target. */
  readonly minColumnWidth?: number;
  /** Defaults to the app's setting. */
  readonly script?: Script;
}

/** Lays out `sections`, scaled by the zoom and the system text size. */
export function useNotationLayout(
  sections: readonly Section[],
  frame: NotationFrame,
): NotationLayout {
  const [defaultScript] = useSetting('script');
  const {
    width,
    headingHeight,
    zoom = 1,
    minColumnWidth = TOUCH_TARGET,
    script = defaultScript,
    ...filter
  } = frame;
  const scale = zoom * clampNumber(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  // The layout caches its rows by the identity of these options.
  const options = useMemo(
    () => ({
      width,
      script,
      scale,
      headingHeight,
      minFontSize: MIN_NOTATION_FONT_SIZE * scale,
      minColumnWidth: minColumnWidth * scale,
    }),
    [width, script, scale, headingHeight, minColumnWidth],
  );
  return layOutNotation(sections, options, filter);
}

/** The width of notation that spans the screen, known before the first layout event. */
export function useFullNotationWidth(): number {
  const insets = useSafeAreaInsets();
  return useWindowDimensions().width - insets.left - insets.right - 2 * spacing.notation;
}
