import { createContext, use, useRef, useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { fonts } from '../../constants/fonts';
import { layout } from '../../constants/layout';
import { colors, radii, spacing } from '../../constants/theme';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { FocusedFieldContext } from './FormScrollView';
import { Icon, type IconName } from './Icon';
import { LiveRegion } from './LiveRegion';

const LINE_HEIGHT = 22;
const MAX_ADDED_LINE_COUNT = 3;

/** The height that a multiline field must not exceed, so that its caret stays above the keyboard. */
export const MaxFieldHeightContext = createContext(Infinity);

/** For text in which letter case and spelling carry meaning. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
  spellCheck: false,
} as const;

interface TextFieldProps extends TextInputProps {
  readonly label: string;
  readonly icon?: IconName;
  readonly suffix?: string;
  readonly error?: string | null;
  /** How many lines a multiline field shows when it is empty. */
  readonly minLineCount?: number;
  readonly ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  suffix,
  error,
  minLineCount = 3,
  ...props
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const frameRef = useRef<View>(null);
  const setFocusedField = use(FocusedFieldContext);
  const maxFieldHeight = use(MaxFieldHeightContext);

  const measureLines = (lineCount: number) =>
    Math.min(lineCount * LINE_HEIGHT + 2 * spacing.medium, maxFieldHeight);
  const multilineStyle = props.multiline && [
    styles.multiline,
    {
      minHeight: measureLines(minLineCount),
      maxHeight: measureLines(minLineCount + MAX_ADDED_LINE_COUNT),
    },
  ];

  function updateFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    setFocusedField(hasFocus ? frameRef.current : null);
  }

  return (
    <View ref={frameRef} style={layout.stack}>
      <View
        style={[
          layout.row,
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={20} color={colors.quietText} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.quietText}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          disableFullscreenUI
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...props}
          // An input method can exceed maxLength while it composes text.
          onChangeText={(text) => props.onChangeText?.(text.slice(0, props.maxLength))}
          onFocus={() => updateFocus(true)}
          onBlur={() => updateFocus(false)}
          style={[styles.input, multilineStyle]}
        />
        {suffix !== undefined && <AppText variant="caption">{suffix}</AppText>}
      </View>
      {error ? (
        <LiveRegion isAlert message={error}>
          <AppText variant="detail" color={colors.failText}>
            {error}
          </AppText>
        </LiveRegion>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: 14,
    borderRadius: radii.key,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.fail },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    paddingVertical: spacing.medium,
    textAlignVertical: 'top',
  },
});
