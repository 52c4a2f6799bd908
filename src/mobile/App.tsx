import { type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { FeedbackHost } from './components/FeedbackHost';
import { FormatterProvider } from './components/FormatterProvider';
import { RuntimeContext, useRuntime } from './hooks/useRuntime';
import { SessionContext } from './hooks/useSession';
import { WorkspaceContext } from './hooks/useWorkspace';
import { RootNavigator } from './navigation/RootNavigator';
import type { Runtime } from './services/runtime';
import { createAppStores, createWorkspaceStores } from './stores/appStores';
import { createTheme, ThemeContext } from './theme/theme';

/**
 * Returns a function that adds stores to their owner, creating them once. Android mounts the app
 * again when it recreates the activity, while the runtime and a map download live on.
 */
function memoizeStores<Owner extends object, Stores>(
  createStores: (owner: Owner) => Stores,
): (owner: Owner) => Owner & { stores: Stores } {
  const valueByOwner = new WeakMap<Owner, Owner & { stores: Stores }>();
  return owner => {
    if (!valueByOwner.has(owner))
      valueByOwner.set(owner, { ...owner, stores: createStores(owner) });
    return valueByOwner.get(owner)!;
  };
}

const getRuntimeValue = memoizeStores(createAppStores);
const getWorkspaceValue = memoizeStores(createWorkspaceStores);

function SessionScope(): ReactNode {
  const state = useStore(useRuntime().sessions.state);
  const workspaceValue = state.phase === 'member' ? getWorkspaceValue(state.workspace) : null;
  return (
    <SessionContext value={'session' in state ? state.session : null}>
      <WorkspaceContext value={workspaceValue}>
        <FormatterProvider>
          <RootNavigator phase={state.phase} />
        </FormatterProvider>
      </WorkspaceContext>
    </SessionContext>
  );
}

export function App({ runtime }: { runtime: Runtime }): ReactNode {
  const preferences = useStore(runtime.preferences.values);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preferences.theme === 'system' ? systemScheme : preferences.theme;
  const { fontScale } = useWindowDimensions();
  const theme = useMemo(
    () => createTheme(colorScheme, preferences.textScale, fontScale),
    [colorScheme, fontScale, preferences.textScale],
  );

  return (
    <RuntimeContext value={getRuntimeValue(runtime)}>
      <I18nextProvider i18n={runtime.i18n}>
        <ThemeContext value={theme}>
          <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.page }]}>
            <SafeAreaProvider>
              <StatusBar barStyle="light-content" />
              <SessionScope />
              <FeedbackHost />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeContext>
      </I18nextProvider>
    </RuntimeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
