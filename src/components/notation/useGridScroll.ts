import { startTransition, useEffect, useRef, useState } from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import { useHasPainted } from '../../hooks/useHasPainted';
import { ALL_MATRAS, type PlacedRow } from '../../music/notation';
import { clampNumber } from '../../utils/numbers';

// Rows are mounted in bands of this height, so scrolling renders once a band and not once a frame.
const BAND_HEIGHT = 160;
const OVERSCAN = 1.5 * BAND_HEIGHT;
const OPENING_WINDOW = { startIndex: 0, endIndex: 128 };

/** Tracks the grid's scroll position and the vertical range whose rows should be mounted. */
export function useGridScroll() {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [bandIndex, setBandIndex] = useState(0);
  const estimatedHeight = useWindowDimensions().height / 2;
  const [viewportHeight, setViewportHeight] = useState(estimatedHeight);

  // While the screen slides in, rows mount in three steps: one band, those above a keypad, the rest.
  const hasPainted = useHasPainted();
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    if (hasPainted) startTransition(() => setIsSettled(true));
  }, [hasPainted]);
  const openingBottom = hasPainted ? estimatedHeight : BAND_HEIGHT;
  const mountedTop = bandIndex * BAND_HEIGHT - OVERSCAN;
  const viewportBottom = bandIndex * BAND_HEIGHT + viewportHeight;
  // Rows that an edit adds below the viewport mount only after the content has been measured again.
  const settledBottom = clampNumber(contentHeight, viewportBottom, viewportBottom + OVERSCAN);
  const mountedBottom = isSettled ? settledBottom : openingBottom;

  function scrollTo(offset: number, isAnimated: boolean): void {
    const y = clampNumber(offset, 0, Math.max(0, contentHeight - viewportHeight));
    scrollViewRef.current?.scrollTo({ y, animated: isAnimated });
  }

  /** Scrolls by the least amount that shows [top, bottom], favouring the top. */
  function revealRange(top: number, bottom: number): void {
    const offset = Math.min(top, Math.max(offsetRef.current, bottom - viewportHeight));
    const distance = Math.abs(offset - offsetRef.current);
    if (distance >= 1) scrollTo(offset, distance < viewportHeight);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    offsetRef.current = nativeEvent.contentOffset.y;
    setBandIndex(Math.round(nativeEvent.contentOffset.y / BAND_HEIGHT));
  }

  return {
    scrollViewRef,
    viewportHeight,
    contentHeight,
    isSettled,
    layoutWindow: isSettled ? ALL_MATRAS : OPENING_WINDOW,
    isRowMounted: ({ row, top }: PlacedRow) => top + row.height > mountedTop && top < mountedBottom,
    getOffset: () => offsetRef.current,
    scrollTo,
    revealRange,
    handleScroll,
    handleContentSizeChange: (_width: number, height: number) => setContentHeight(height),
    handleLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      setViewportHeight(nativeEvent.layout.height),
  };
}

export type GridScroll = Omit<ReturnType<typeof useGridScroll>, 'scrollViewRef'>;
