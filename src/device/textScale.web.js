// A browser leaves pixel sizes alone, so its text size setting is applied to the styles.
const USUAL_ROOT_SIZE_PX = 16;

export const extraTextScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_SIZE_PX;
