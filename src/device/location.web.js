// The browser's position.

const isRefusal = (error) => error.code === error.PERMISSION_DENIED;

// A browser asks for permission when it is first asked for a position.
export const askForLocation = () =>
  new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve(true),
      (error) => resolve(!isRefusal(error)),
      { maximumAge: Infinity, timeout: 1000 },
    );
  });

export const datumOf = () => "ellipsoid";

export async function followPosition({ onFix, onProblem }) {
  const watch = navigator.geolocation.watchPosition(
    onFix,
    (error) => onProblem(isRefusal(error) ? "denied" : "noFix"),
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(watch);
}
