// On a phone a covered screen keeps its layout, so its list keeps its place unaided.
export { Fragment as KeptPlace } from "react";
