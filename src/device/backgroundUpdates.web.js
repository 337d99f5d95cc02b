// A browser gives a page no way to stay awake.

export const startBackgroundUpdates = async () => false;

export const stopBackgroundUpdates = async () => {};
