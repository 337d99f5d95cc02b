// A phone has no mouse wheel.
export const watchWheel = () => () => undefined;
