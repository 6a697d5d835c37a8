import { memo, type Ref } from 'react';
import {
  PixelRatio,
  Platform,
  StyleSheet,
  Text,
  type StyleProp,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { fonts } from '../../constants/fonts';
import { colors } from '../../constants/theme';
import { containsDevanagari } from '../../utils/strings';

export const MAX_FONT_SCALE = 1.6;

export interface AppTextProps extends TextProps {
  readonly ref?: Ref<Text>;
  readonly variant?: keyof typeof variants;
  readonly color?: string;
  readonly isCentered?: boolean;
}

function scaleTextStyle(style: StyleProp<TextStyle>, scale: number): TextStyle {
  const { fontSize, lineHeight, ...rest } = StyleSheet.flatten(style);
  return {
    ...rest,
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
}

export const AppText = memo(function AppText({
  variant = 'body',
  color,
  isCentered,
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier,
  ...props
}: AppTextProps) {
  const isDevanagari = typeof props.children === 'string' && containsDevanagari(props.children);
  const textStyle: StyleProp<TextStyle> = [
    variants[variant],
    color !== undefined && { color },
    isCentered && { textAlign: 'center' },
    // Devanagari needs a taller line for its vowel signs.
    isDevanagari && {
      fontFamily: fonts.devanagari,
      lineHeight: 1.55 * variants[variant].fontSize,
      letterSpacing: 0,
    },
    style,
    // iOS shrinks the font but not the line, so text with a line height may never fit.
    props.adjustsFontSizeToFit && { lineHeight: undefined },
  ];

  // Android applies maxFontSizeMultiplier to the font size but not to the line height.
  const maxScale = maxFontSizeMultiplier ?? MAX_FONT_SCALE;
  const isScaleFixed =
    Platform.OS === 'android' && allowFontScaling && PixelRatio.getFontScale() > maxScale;

  return (
    <Text
      {...props}
      allowFontScaling={allowFontScaling && !isScaleFixed}
      maxFontSizeMultiplier={maxScale}
      style={isScaleFixed ? scaleTextStyle(textStyle, maxScale) : textStyle}
    />
  );
});

const variants = StyleSheet.create({
  hero: { fontFamily: fonts.extraBold, fontSize: 52, lineHeight: 60, color: colors.text },
  display: {
    fontFamily: fonts.extraBold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
    color: colors.text,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 20,
    lineHeight: 25,
    letterSpacing: -0.3,
    color: colors.text,
  },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 23, color: colors.text },
  compactHeading: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 18, color: colors.text },
  button: { fontFamily: fonts.extraBold, fontSize: 17, lineHeight: 22, color: colors.text },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21, color: colors.text },
  control: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 17, color: colors.text },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20, color: colors.secondaryText },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, color: colors.secondaryText },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16, color: colors.quietText },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 15, color: colors.text },
  label: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
    color: colors.quietText,
  },
});
