// expo-notifications: a tray that outlives the app, and taps in the shapes that its sources send.
import { mapValues } from "./fakeProcess.js";

export const OPEN_ACTION = "expo.modules.notifications.actions.DEFAULT";

export const createTray = () => ({
  /** What is on show, by identifier: `{ date, request: { identifier, content, trigger } }`. */
  shown: new Map(),
  /** Everything that was ever shown, each with `hasSound`. */
  history: [],
  channels: new Map(),
  categories: new Map(),
  taskName: null,
  lastResponse: null,
});

/** A background task gets the content's data as text. */
export function asTaskData({ actionIdentifier, notification: { date, request } }) {
  const { data, ...content } = request.content;
  const sent = { ...request, content: { ...content, dataString: JSON.stringify(data) } };
  return { actionIdentifier, notification: { date, request: sent } };
}

export function fakeNotifications(phone, run) {
  const { tray } = phone;
  let handler = null;

  async function scheduleNotificationAsync({ identifier, content, trigger }) {
    if (phone.isAndroid && !tray.channels.has(trigger.channelId)) throw new Error("No channel.");
    const sound = content.sound ? "default" : null;
    const request = { identifier, content: { ...content, sound }, trigger };
    const notification = { date: Date.now(), request };
    // In front, the app's handler decides, and without one nothing is shown.
    const behaviour = phone.isInFront
      ? await handler?.handleNotification(notification)
      : { shouldShowList: true, shouldPlaySound: true };
    if (!phone.allows.notifications || !behaviour?.shouldShowList) return identifier;
    tray.shown.set(identifier, notification);
    tray.history.push({ ...request, hasSound: behaviour.shouldPlaySound && sound !== null });
    return identifier;
  }

  const calls = {
    scheduleNotificationAsync,
    getPermissionsAsync: () => ({ granted: phone.allows.notifications }),
    requestPermissionsAsync() {
      phone.questions.push("notifications");
      return { granted: phone.allows.notifications };
    },
    setNotificationChannelAsync: (id, channel) => void tray.channels.set(id, channel),
    setNotificationCategoryAsync: (id, buttons) => void tray.categories.set(id, buttons),
    getPresentedNotificationsAsync: () => [...tray.shown.values()],
    dismissNotificationAsync: (identifier) => void tray.shown.delete(identifier),
    dismissAllNotificationsAsync: () => tray.shown.clear(),
    registerTaskAsync: (taskName) => void (tray.taskName = taskName),
  };

  return {
    "expo-notifications": {
      ...mapValues(calls, run.native),
      AndroidImportance: { DEFAULT: 5, HIGH: 6 },
      AndroidNotificationVisibility: { PUBLIC: 1 },
      setNotificationHandler: (next) => void (handler = next),
      addNotificationResponseReceivedListener: (listener) => run.listen("response", listener),
      getLastNotificationResponse: () => tray.lastResponse,
      clearLastNotificationResponse: () => void (tray.lastResponse = null),
    },
  };
}
