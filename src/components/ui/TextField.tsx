import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { fonts } from '../../constants/fonts';
import { layout } from '../../constants/layout';
import { colors, radii, spacing } from '../../constants/theme';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { Icon, type IconName } from './Icon';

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
}

export function TextField({ label, icon, suffix, error, ...props }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={layout.stack}>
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
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...props}
          // An input method can exceed maxLength while it composes text.
          onChangeText={(text) => props.onChangeText?.(text.slice(0, props.maxLength))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, props.multiline && styles.multiline]}
        />
        {suffix !== undefined && <AppText variant="caption">{suffix}</AppText>}
      </View>
      {Boolean(error) && (
        <AppText role="alert" variant="detail" color={colors.failText}>
          {error}
        </AppText>
      )}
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
    minHeight: 96,
    maxHeight: 160,
    paddingVertical: spacing.medium,
    textAlignVertical: 'top',
  },
});
