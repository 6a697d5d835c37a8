import { memo, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { spacing } from '../../../constants/theme';
import { useEditor, useEditorState } from '../../../contexts/EditorContext';
import { useGridScroll } from '../../notation/useGridScroll';
import { GridContent, type GridProps } from './GridContent';
import { GridFooter } from './GridFooter';
import { useLongPressDrag } from './useLongPressDrag';
import { usePinchZoom } from './usePinchZoom';

/** The grid's scrolling and gestures. It does not subscribe to the notes, so a key skips it. */
export const NotationGrid = memo(function NotationGrid(props: GridProps) {
  const editor = useEditor();
  const { onPressSection } = props;
  const zoom = useEditorState((state) => state.zoom);
  const { scrollViewRef, ...scroll } = useGridScroll();
  const drag = useLongPressDrag();
  const pinch = usePinchZoom(zoom, editor.setZoom);
  // On Android a plain ScrollView cancels every gesture once it intercepts, as in an uneven pinch.
  const scrollGesture = useMemo(
    () => Gesture.Native().simultaneousWithExternalGesture(pinch.gesture),
    [pinch.gesture],
  );

  return (
    <GestureDetector gesture={Gesture.Race(pinch.gesture, drag.gesture)}>
      <View
        collapsable={false}
        testID="grid"
        onLayout={scroll.handleLayout}
        style={styles.viewport}
      >
        <Animated.View style={[styles.scaled, pinch.previewStyle]}>
          <GestureDetector gesture={scrollGesture}>
            <ScrollView
              ref={scrollViewRef}
              nestedScrollEnabled
              scrollEnabled={!drag.isDragging}
              scrollEventThrottle={16}
              onContentSizeChange={scroll.handleContentSizeChange}
              onScroll={scroll.handleScroll}
              contentContainerStyle={styles.content}
            >
              <GridContent {...props} scroll={scroll} drag={drag} />
              {/* Until then only the start of the piece is laid out, so the footer would move. */}
              {onPressSection && scroll.isSettled && <GridFooter />}
            </ScrollView>
          </GestureDetector>
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  scaled: { flex: 1, transformOrigin: 'top left' },
  content: { paddingHorizontal: spacing.notation },
});
