import { QueryClientProvider } from "@tanstack/react-query";
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { useIsSignedIn } from "@/account/accountState";
import { queryClient } from "@/api/queryClient";
import { DriftAlert } from "@/guidance/components/DriftAlert";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { applyNativeColorScheme, themeState, useColors, useThemeName } from "@/theme/theme";
import { Toast } from "@/ui/Toast";

export function RootLayout() {
  const isSignedIn = useIsSignedIn();
  const { background, card, text, border, primary } = useColors();
  const isLight = useThemeName() === "light";
  const { choice } = useStoreSnapshot(themeState);
  const baseTheme = isLight ? DefaultTheme : DarkTheme;
  const colors = { ...baseTheme.colors, background, card, text, border, primary };

  useEffect(() => applyNativeColorScheme(choice), [choice]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={{ ...baseTheme, colors }}>
            <StatusBar style={isLight ? "dark" : "light"} />
            <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
              <Stack.Protected guard={isSignedIn}>
                <Stack.Screen name="(main)" />
              </Stack.Protected>
              <Stack.Protected guard={!isSignedIn}>
                <Stack.Screen name="onboarding" />
              </Stack.Protected>
            </Stack>
            <DriftAlert />
            <Toast />
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
