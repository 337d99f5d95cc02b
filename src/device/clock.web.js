// The browser's time. It follows a change of time zone by itself.
export const clock = { now: () => Date.now() };
