import { createContext, useContext } from "react";
import { Appearance, StyleSheet, useColorScheme } from "react-native";

import { createPersistedState } from "@/state/persistedState";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { type Palette, PALETTES, type ThemeName } from "@/theme/palettes";

type ThemeChoice = ThemeName | "system";

export const themeState = createPersistedState<{ choice: ThemeChoice }>("theme", "device", {
  choice: "system",
});

export function setThemeChoice(choice: ThemeChoice): void {
  themeState.choice = choice;
}

/** Makes native dialogs, pickers and keyboards follow `choice`. */
export function applyNativeColorScheme(choice: ThemeChoice): void {
  const schemes = { system: "unspecified", light: "light", dark: "dark", night: "dark" } as const;
  Appearance.setColorScheme?.(schemes[choice]);
}

/** A non-null value replaces the chosen theme in a subtree. */
export const ThemeOverrideContext = createContext<ThemeName | null>(null);

export function useThemeName(): ThemeName {
  const override = useContext(ThemeOverrideContext);
  const { choice } = useStoreSnapshot(themeState);
  const systemThemeName = useColorScheme() === "dark" ? "dark" : "light";
  return override ?? (choice === "system" ? systemThemeName : choice);
}

export function useColors(): Palette {
  return PALETTES[useThemeName()];
}

/** Returns a hook that gives the style sheet of the active theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Palette) => Styles,
): () => Styles {
  const stylesByTheme = {
    light: StyleSheet.create(defineStyles(PALETTES.light)),
    dark: StyleSheet.create(defineStyles(PALETTES.dark)),
    night: StyleSheet.create(defineStyles(PALETTES.night)),
  };
  return function useStyles() {
    return stylesByTheme[useThemeName()];
  };
}
