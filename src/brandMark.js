// The mark: an aircraft leaving the dial of the sky. The app and its icons both draw it.

export const brandMark = {
  size: 48,
  dial: "M42.4 19.1A19 19 0 1 1 28.9 5.6M24 43V39M5 24H9M43 24H39M24 5V9M15.5 32.5l.3-.3M18.5 29.5l1.3-1.3M22.5 25.5l3-3",
  aircraft:
    "M0-10C.9-10 1.3-8.6 1.3-7V-3.2L9.6 2.4V4.2L1.3 1.6 1 6.4 3.8 8.6V10L0 9-3.8 10V8.6L-1 6.4-1.3 1.6-9.6 4.2V2.4L-1.3-3.2V-7C-1.3-8.6-.9-10 0-10Z",
  aircraftPlacement: "translate(35.2 12.8) rotate(45) scale(1.02)",
};
