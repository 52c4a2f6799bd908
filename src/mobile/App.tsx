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

function SessionScope(): ReactNode {
  const state = useStore(useRuntime().sessions.state);
  const workspace = state.phase === 'member' ? state.workspace : null;
  const workspaceValue = useMemo(
    () => workspace && { ...workspace, stores: createWorkspaceStores(workspace) },
    [workspace],
  );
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
  const runtimeValue = useMemo(() => ({ ...runtime, stores: createAppStores(runtime) }), [runtime]);
  const preferences = useStore(runtime.preferences.values);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preferences.theme === 'system' ? systemScheme : preferences.theme;
  const { fontScale } = useWindowDimensions();
  const theme = useMemo(
    () => createTheme(colorScheme, preferences.textScale, fontScale),
    [colorScheme, fontScale, preferences.textScale],
  );

  return (
    <RuntimeContext value={runtimeValue}>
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
