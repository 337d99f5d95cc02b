// The mark: an aircraft crossing the dome of the sky. The app and its icons both draw it.

export const brandMark = {
  viewBox: { x: 0, y: 1.5, size: 48 },
  dome: "M5 35A19 19 0 0 1 20.5 16.3M39.6 24.2A19 19 0 0 1 43 35",
  horizon: "M5 35a19 5.5 0 0 0 38 0a19 5.5 0 0 0-38 0M23.3 35h1.4",
  aircraft:
    "M0-10C.9-10 1.3-8.6 1.3-7V-3.2L9.6 2.4V4.2L1.3 1.6 1 6.4 3.8 8.6V10L0 9-3.8 10V8.6L-1 6.4-1.3 1.6-9.6 4.2V2.4L-1.3-3.2V-7C-1.3-8.6-.9-10 0-10Z",
  aircraftPlacement: "translate(31.5 17.6) rotate(113) scale(.78)",
};
