import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, PixelRatio, Platform, StyleSheet } from 'react-native';
import { AppText } from '../../src/components/ui/AppText';
import { LiveRegion } from '../../src/components/ui/LiveRegion';
import { OverlayTitle } from '../../src/components/ui/OverlayTitle';
import { TapShieldProvider } from '../../src/components/ui/TapShieldProvider';
import { Touchable } from '../../src/components/ui/Touchable';

beforeEach(() => jest.clearAllMocks());

describe('text', () => {
  test('that shrinks to fit has no line height', () => {
    render(<AppText adjustsFontSizeToFit>Mandra</AppText>);
    expect(StyleSheet.flatten(screen.getByText('Mandra').props.style).lineHeight).toBeUndefined();
  });

  test('at the largest system size caps the line height with the font size', () => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2);
    render(<AppText style={{ fontSize: 10, lineHeight: 20 }}>Sam</AppText>);
    const { style, ...props } = screen.getByText('Sam').props;
    expect({ ...props, ...StyleSheet.flatten(style) }).toMatchObject(
      Platform.select({
        ios: { allowFontScaling: true, maxFontSizeMultiplier: 1.6, fontSize: 10, lineHeight: 20 },
        android: { allowFontScaling: false, fontSize: 16, lineHeight: 32 },
      }),
    );
  });
});

describe('a screen reader', () => {
  function listAnnouncements() {
    return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
  }

  test('is told of a changed live region only on iOS, where aria-live does nothing', () => {
    render(<LiveRegion message="Fail" />);
    screen.rerender(<LiveRegion message="Pass" />);
    expect(listAnnouncements()).toEqual(Platform.select({ ios: ['Pass'], android: [] }));
  });

  test('is told of an alert when it appears on iOS', () => {
    render(<LiveRegion isAlert message="Not a swara" />);
    expect(listAnnouncements()).toEqual(Platform.select({ ios: ['Not a swara'], android: [] }));
  });

  test("moves to an overlay's title", () => {
    render(<OverlayTitle>Tihai checker</OverlayTitle>);
    jest.runOnlyPendingTimers();
    const [title, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
    expect([title.props.children, eventType]).toEqual(['Tihai checker', 'focus']);
  });
});

// A phone hit-tests on its UI thread, so while JavaScript is busy both taps reach the same control.
test.each([
  ['a double tap', {}, 1],
  ['a double tap on a repeatable control', { isRepeatable: true }, 2],
  ['two taps half a second apart', { delayMs: 500 }, 2],
  ['two quick taps 60 px apart', { distance: 60 }, 2],
])(
  'presses are counted for %s',
  (_, { isRepeatable, delayMs = 100, distance = 5 }, expectedCount) => {
    const onPress = jest.fn();
    render(<Touchable isRepeatable={isRepeatable} onPress={onPress} />, {
      wrapper: TapShieldProvider,
    });
    for (const pageX of [0, distance]) {
      screen.root.props.onStartShouldSetResponderCapture({
        nativeEvent: { pageX, pageY: 0, timestamp: Date.now() },
      });
      fireEvent.press(screen.getByRole('button'));
      act(() => jest.advanceTimersByTime(delayMs));
    }
    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  },
);
