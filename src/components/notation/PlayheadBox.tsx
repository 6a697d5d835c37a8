import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, radii } from '../../constants/theme';
import type { Playhead } from '../../hooks/usePlayback';
import { findMatraBox, type NotationLayout } from '../../music/notation';
import { convertBoxToStyle } from './boxStyle';

interface PlayheadBoxProps {
  readonly layout: NotationLayout;
  readonly playhead: Playhead;
  readonly onMatraChange?: (matraIndex: number) => void;
}

/** Lights the sounding matra. Only this component renders, and only once a matra. */
export function PlayheadBox({ layout, playhead, onMatraChange }: PlayheadBoxProps) {
  const [matraIndex, setMatraIndex] = useState(-1);
  const notifyChange = useEffectEvent((index: number) => onMatraChange?.(index));

  useAnimatedReaction(
    () => Math.floor(playhead.get() ?? -1),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setMatraIndex, current);
    },
  );

  useEffect(() => {
    if (matraIndex >= 0) notifyChange(matraIndex);
  }, [matraIndex]);

  const box = findMatraBox(layout, matraIndex);
  return box && <View testID="playhead" style={[convertBoxToStyle(box), styles.playhead]} />;
}

const styles = StyleSheet.create({
  playhead: { borderRadius: radii.badge, backgroundColor: colors.playhead },
});
