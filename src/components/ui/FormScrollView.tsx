import { createContext, useCallback, useRef } from 'react';
import { ScrollView, View, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';
import { spacing } from '../../constants/theme';

/** A TextField reports its frame when it gains focus, and null when it loses it. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(() => {});

/** A ScrollView that keeps its focused TextField in view when the keyboard reduces its height. */
export function FormScrollView({
  children,
  contentContainerStyle,
  ...props
}: Omit<ScrollViewProps, 'onLayout'>) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<View | null>(null);
  const setFocusedField = useCallback((field: View | null) => {
    focusedField.current = field;
  }, []);

  function revealFocusedField({ nativeEvent }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    focusedField.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const bottomAlignedOffset = top + height + spacing.small - nativeEvent.layout.height;
      const y = Math.max(0, Math.min(top, bottomAlignedOffset));
      scrollRef.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      ref={scrollRef}
      onLayout={revealFocusedField}
    >
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
