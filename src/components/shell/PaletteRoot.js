// Chooses the palette, and paints the page and the system's bars to match.
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import { PaletteContext } from "../../hooks/usePalette.js";
import { darkPalette, lightPalette } from "../../theme.js";

// In a desktop window the app keeps a phone's proportions.
const WIDEST_PT = 600;

export function PaletteRoot({ appearance = "system", children }) {
  const systemScheme = useColorScheme();
  const isDark = (appearance === "system" ? systemScheme : appearance) === "dark";
  const palette = isDark ? darkPalette : lightPalette;

  useEffect(() => {
    setBackgroundColorAsync(palette.page);
  }, [palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <View style={[styles.page, { backgroundColor: palette.page }]}>{children}</View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, width: "100%", maxWidth: WIDEST_PT, alignSelf: "center" },
});
