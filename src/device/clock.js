// The phone's time. Hermes keeps the time zone that it started in, and spotters travel, so the
// offset that a spot is stored with comes from the system.
import { sessionModule } from "./sessionModule.js";

export const clock = {
  now: () => Date.now(),
  utcOffsetMin: (instant) => sessionModule().utcOffsetMin(instant),
};
