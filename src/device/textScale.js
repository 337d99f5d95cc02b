// A phone scales text by itself, so styles need no help.
export const extraTextScale = 1;
