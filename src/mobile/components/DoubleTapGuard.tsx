import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useRuntime } from '../hooks/useRuntime';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Ignores touches just after mounting, for controls that appear under the finger that opened them. */
export function DoubleTapGuard({ children, style }: ViewProps): ReactNode {
  const { clock } = useRuntime().adapters;
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => clock.startTimer(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS), [clock]);
  // Without `pointerEvents`, Fabric would flatten the view, which takes the focus from a child input.
  return (
    <View collapsable={false} style={[style, isBlocking && styles.blocking]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  blocking: { pointerEvents: 'none' },
});
