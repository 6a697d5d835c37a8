import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { measureRing, TaalRing } from '../../../components/notation/TaalRing';
import { AppText } from '../../../components/ui/AppText';
import { LiveRegion } from '../../../components/ui/LiveRegion';
import { colors, radii } from '../../../constants/theme';
import type { Playhead } from '../../../hooks/usePlayback';
import type { Taal } from '../../../music/catalog';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const DOT_SIZE = 18;
const MIN_SIZE_FOR_ONE_CAPTION_LINE = 200;

interface TempoRingProps {
  readonly size: number;
  readonly taal: Taal;
  readonly playhead: Playhead;
  readonly tempoBpm: number;
  readonly loopNumber: number;
}

/** The tempo, inside a ring that fills through each avartan without rendering React. */
export function TempoRing({ size, taal, playhead, tempoBpm, loopNumber }: TempoRingProps) {
  const { radius, strokeWidth } = measureRing(size, true);
  const { matras } = taal;
  const isSmall = size < MIN_SIZE_FOR_ONE_CAPTION_LINE;
  const circumference = 2 * Math.PI * radius;
  const turn = useDerivedValue(() => ((playhead.get() ?? 0) % matras) / matras);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - turn.get()) }));
  const handStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${360 * turn.get()}deg` }] }));

  return (
    <TaalRing size={size} taal={taal}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <AnimatedCircle
          animatedProps={arcProps}
          cx={size / 2}
          cy={size / 2}
          r={radius}
          transform={`rotate(-90 ${size / 2} ${size / 2})`}
          stroke={colors.accentText}
          strokeWidth={strokeWidth}
          strokeDasharray={circumference}
          strokeLinecap="round"
          fill="none"
        />
      </Svg>
      <Animated.View style={[styles.hand, { height: 2 * radius + DOT_SIZE }, handStyle]}>
        <View style={styles.dot} />
      </Animated.View>
      <LiveRegion message={`${tempoBpm} BPM`}>
        <AppText
          variant={isSmall ? 'display' : 'hero'}
          allowFontScaling={false}
          testID="practice-tempo"
        >
          {tempoBpm}
        </AppText>
      </LiveRegion>
      <AppText variant="label" isCentered allowFontScaling={false}>
        {`BPM${isSmall ? '\n' : ' · '}Loop ${loopNumber}`}
      </AppText>
    </TaalRing>
  );
}

const styles = StyleSheet.create({
  hand: { position: 'absolute' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});
