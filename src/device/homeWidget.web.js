// A browser has no home-screen widget.

export const homeWidget = { read: async () => null, write: async () => {} };
