// Puts taps on Android's card and widget into the inbox. A tap's id is made from the drawing that
// was tapped, so that it stays the same however often Android delivers it.
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { registerWidgetTaskHandler } from "react-native-android-widget";
import { drawAndBookNext, homeWidget } from "./homeWidget";
import { tapStore } from "./tapStore";

const CARD_TASK = "session-card-taps";

function readCardTap({ actionIdentifier, notification }) {
  const content = notification?.request.content;
  // A listener gets the card's data parsed, and a task gets it as text.
  const data = content?.data ?? JSON.parse(content?.dataString ?? "null");
  const ticket = data?.[actionIdentifier];
  return ticket ? { id: `card-${notification.date}-${actionIdentifier}`, ticket } : null;
}

export async function receiveSurfaceTaps(onTapStored) {
  async function store(tap) {
    if (!tap) return;
    await tapStore.add({ ...tap, tappedAt: Date.now() });
    await onTapStored();
  }

  // The task hears taps in the background and after a kill, the listener while the app is open.
  TaskManager.defineTask(CARD_TASK, ({ data }) => store(readCardTap(data)));
  Notifications.addNotificationResponseReceivedListener((response) => store(readCardTap(response)));

  registerWidgetTaskHandler(
    async ({ widgetAction, clickAction, clickActionData, renderWidget }) => {
      if (widgetAction === "WIDGET_DELETED") return;
      const { ticket, validUntil, drawnAt } = clickActionData;
      // Android may redraw late, so a button can still be there when its aircraft has long gone.
      if (ticket && Date.now() < validUntil) {
        await store({ id: `widget-${drawnAt}-${clickAction}`, ticket });
      }
      renderWidget(drawAndBookNext(await homeWidget.read()));
    },
  );

  await Notifications.registerTaskAsync(CARD_TASK);
}
