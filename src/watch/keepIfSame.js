// Views redraw when an object changes, so a value that is read again keeps its object if it can.

export const keepIfSame = (held, fresh) =>
  JSON.stringify(held) === JSON.stringify(fresh) ? held : fresh;
