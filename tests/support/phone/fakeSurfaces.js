// The app's own native module, and the native halves of the two widget libraries.
import { mapValues } from "./fakeProcess.js";

const ACTIVITY_LIMIT_BYTES = 4096;
const APP_GROUP = "group.test";

function iosModule(phone, run) {
  const calls = {
    showActivity(json, mayStart) {
      if (Buffer.byteLength(json) > ACTIVITY_LIMIT_BYTES) throw new Error("State too large.");
      if (!phone.activity && !mayStart) return false;
      if (!phone.activity && !phone.isInFront) throw new Error("Target is not foreground.");
      phone.activity = JSON.parse(json);
      return true;
    },
    endActivities: () => void (phone.activity = null),
    listTaps: () => [...phone.tapFiles].map(([id, text]) => ({ id, text })),
    removeTap(id) {
      if (!phone.tapFiles.delete(id)) throw new Error("No such file.");
    },
  };
  return { ...mapValues(calls, run.native), appGroup: () => APP_GROUP };
}

const androidModule = (phone, run) =>
  mapValues(
    {
      startTicking: (_tickMs, remainingMs) => void (phone.wakeLockUntil = Date.now() + remainingMs),
      stopTicking: () => void (phone.wakeLockUntil = null),
      redrawWidgetAt: (_name, time) => void (phone.widgetAlarmAt = time),
    },
    run.instant,
  );

export const fakeSessionModule = (phone, run) => ({
  ...(phone.isAndroid ? androidModule : iosModule)(phone, run),
  utcOffsetMin: (time) => phone.utcOffsetMin ?? 0 - new Date(time).getTimezoneOffset(),
  addListener: run.listen,
});

export const fakeExtensionStorage = (phone, run) =>
  mapValues(
    {
      setString: (key, text, group) => void phone.groupDefaults.set(`${group}/${key}`, text),
      get: (key, group) => phone.groupDefaults.get(`${group}/${key}`) ?? null,
      remove: (key, group) => void phone.groupDefaults.delete(`${group}/${key}`),
      reloadWidget() {
        phone.widget = JSON.parse(phone.groupDefaults.get(`${APP_GROUP}/widgetState`) ?? "null");
        phone.widgetDrawCount += 1;
      },
    },
    run.instant,
  );

export const fakeAndroidWidget = (phone, run) => ({
  getWidgetInfo: run.native((widgetName) => [{ widgetName, widgetId: 1 }]),
  drawWidgetById: run.instant((drawing) => {
    phone.widget = drawing;
    phone.widgetDrawCount += 1;
  }),
});
