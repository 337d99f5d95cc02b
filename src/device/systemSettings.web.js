// A web page cannot open the browser's settings.
export const openLocationSettings = null;
