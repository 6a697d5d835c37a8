import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useStore } from 'zustand';
import { TapShieldContext, useTapShield } from '../../contexts/TapShieldContext';
import {
  createTapShield,
  DOUBLE_TAP_TIMEOUT_MS,
  TAP_SHIELD_RADIUS,
} from '../../services/tapShield';

function ShieldView() {
  const { store, lower } = useTapShield();
  const center = useStore(store, (state) => state.center);

  useEffect(() => {
    if (!center) return;
    const timer = setTimeout(lower, DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [center, lower]);

  return (
    center && (
      <View
        aria-hidden
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={[
          styles.shield,
          { left: center.x - TAP_SHIELD_RADIUS, top: center.y - TAP_SHIELD_RADIUS },
        ]}
      />
    )
  );
}

/** Keeps the second tap of a double tap from reaching whatever the first put under the finger. */
export function TapShieldProvider({ children }: { readonly children: ReactNode }) {
  const [shield] = useState(createTapShield);

  function observeTouch({ nativeEvent }: GestureResponderEvent): boolean {
    shield.recordTouch(nativeEvent.pageX, nativeEvent.pageY, nativeEvent.timestamp);
    return false;
  }

  return (
    <TapShieldContext value={shield}>
      <View onStartShouldSetResponderCapture={observeTouch} style={styles.root}>
        {children}
        <ShieldView />
      </View>
    </TapShieldContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  shield: { position: 'absolute', width: 2 * TAP_SHIELD_RADIUS, height: 2 * TAP_SHIELD_RADIUS },
});
