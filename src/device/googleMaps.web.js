// A browser always gets our own map.
export const googleMaps = null;
