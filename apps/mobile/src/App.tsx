import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import type { Adapters } from "./adapters";
import { CrashView } from "./components/layout";
import { ToastHost } from "./components/ui";
import { RuntimeContext } from "./hooks/useRuntime";
import { createI18n } from "./locales/i18n";
import { RootNavigator } from "./navigation/RootNavigator";
import { createAppRuntime, type AppRuntime } from "./services/runtime";
import { restoreSession } from "./services/session/starting";
import type { Preferences } from "./stores/preferences";
import { ColorSchemeContext } from "./theme";

interface AppearanceProps extends Pick<Preferences, "language" | "theme"> {
  adapters: Adapters;
  children: ReactNode;
}

function AppearanceProvider({ adapters, language, theme, children }: AppearanceProps): ReactElement {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const systemLanguage = adapters.system.getLanguageCode() === "it" ? "it" : "en";
  const effectiveLanguage = language === "system" ? systemLanguage : language;
  const i18n = useMemo(() => createI18n(effectiveLanguage), [effectiveLanguage]);
  useEffect(() => adapters.system.setTheme(theme), [adapters, theme]);
  return (
    <ColorSchemeContext value={theme === "system" ? systemScheme : theme}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </ColorSchemeContext>
  );
}

function RunningApp({ runtime }: { runtime: AppRuntime }): ReactElement {
  const { language, theme } = useStore(runtime.preferencesStore);
  return (
    <RuntimeContext value={runtime}>
      <AppearanceProvider adapters={runtime.adapters} language={language} theme={theme}>
        <RootNavigator />
        <ToastHost />
      </AppearanceProvider>
    </RuntimeContext>
  );
}

async function startRuntime(adapters: Adapters): Promise<AppRuntime> {
  const runtime = await createAppRuntime(adapters);
  await restoreSession(runtime);
  return runtime;
}

export function App({ adapters }: { adapters: Adapters }): ReactElement {
  const [startup, setStartup] = useState<AppRuntime | "starting" | "failed">("starting");
  useEffect(() => {
    if (startup === "starting") {
      startRuntime(adapters).then(setStartup, (error: unknown) => {
        console.error("The app could not open its storage", error);
        setStartup("failed");
      });
    } else {
      adapters.system.hideSplashScreen();
    }
  }, [adapters, startup]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          {typeof startup === "object" && <RunningApp runtime={startup} />}
          {startup === "failed" && (
            <AppearanceProvider adapters={adapters} language="system" theme="system">
              <CrashView onRetry={() => setStartup("starting")} />
            </AppearanceProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
