// The palette in force, and styles made from it.
import { createContext, use } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { extraTextScale } from "../device/textScale";
import { lightPalette } from "../theme.js";

const LARGE_TEXT_SCALE = 1.25;

const sheetsByRecipe = new WeakMap();

/** Giving a part of the tree `darkPalette` is how a card turns to ink in both themes. */
export const PaletteContext = createContext(lightPalette);

export const usePalette = () => use(PaletteContext);

/** `stylesFor` is a module's function from a palette to its styles. It runs once a palette. */
export function useStyles(stylesFor) {
  const palette = usePalette();
  if (!sheetsByRecipe.has(stylesFor)) sheetsByRecipe.set(stylesFor, new Map());
  const sheets = sheetsByRecipe.get(stylesFor);
  if (!sheets.has(palette)) sheets.set(palette, StyleSheet.create(stylesFor(palette)));
  return sheets.get(palette);
}

export const useTextScale = () => useWindowDimensions().fontScale * extraTextScale;

/** Whether side-by-side layouts should stack. */
export const useIsLargeText = () => useTextScale() >= LARGE_TEXT_SCALE;
