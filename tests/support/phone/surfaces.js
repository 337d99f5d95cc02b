// Reads and presses the lock-screen card and the widget, alike on both platforms.
import { randomUUID } from "node:crypto";
import { asTaskData, OPEN_ACTION } from "./fakeNotifications.js";

const CARD_ID = "session-card";
const SHOWN_FIELDS = ["title", "subtitle", "look", "altitude", "distance", "credit"];

const flatten = (node) => [node.props, ...(node.children ?? []).flatMap(flatten)];

// What HandOverTapIntent.swift does.
const pressOnIos = (phone, ticket) => () =>
  phone.settle(() => {
    phone.tapFiles.set(randomUUID(), JSON.stringify({ tappedAt: Date.now() + 0.25, ticket }));
    if (phone.running()) phone.running().emit("onTap");
    else phone.wake();
  });

// What the Swift views make of a state.
function viewOnIos(phone, state, { hidesOldButtons }) {
  const isGrey = state.isOld || Date.now() >= state.staleAt;
  const tickets = {
    Spotted: !(hidesOldButtons && isGrey) && state.spotTicket,
    End: !(hidesOldButtons && Date.now() >= state.endsAt) && state.endTicket,
  };
  return {
    text: [...SHOWN_FIELDS.map((field) => state[field]), state.isLogged && "Logged"]
      .filter(Boolean)
      .join(" "),
    isGrey,
    buttons: Object.fromEntries(
      Object.entries(tickets)
        .filter(([, ticket]) => ticket)
        .map(([label, ticket]) => [label, pressOnIos(phone, ticket)]),
    ),
  };
}

// ExpoHandlingDelegate.kt runs the task unless the app is in front, and always tells the listeners.
const pressOnAndroid = (phone, response) => async () => {
  if (!phone.isInFront) await phone.runTask(phone.tray.taskName, { data: asTaskData(response) });
  await phone.settle(() => phone.running()?.emit("response", response));
};

function cardOnAndroid(phone, notification) {
  const { title, subtitle, body, categoryIdentifier } = notification.request.content;
  const buttons = phone.tray.categories
    .get(categoryIdentifier)
    .map(({ identifier, buttonTitle }) => [
      buttonTitle,
      pressOnAndroid(phone, { actionIdentifier: identifier, notification }),
    ]);
  return {
    text: [title, subtitle, body].join(" "),
    isGrey: body.includes("Offline"),
    buttons: Object.fromEntries(buttons),
  };
}

function widgetOnAndroid(phone) {
  const parts = flatten(phone.widget.light);
  const text = parts.flatMap((part) => part.text ?? []).join(" ");
  const buttons = parts
    .filter(({ clickAction }) => clickAction && clickAction !== "OPEN_APP")
    .map(({ clickAction, clickActionData }) => [
      clickAction,
      () =>
        phone.runTask("RNWidgetBackgroundTask", {
          widgetAction: "WIDGET_CLICK",
          clickAction,
          clickActionData: JSON.stringify(clickActionData),
        }),
    ]);
  return { text, isGrey: text.includes("Last update"), buttons: Object.fromEntries(buttons) };
}

/** `{ text, isGrey, buttons }` or null. `buttons` holds a press for each label. */
export function cardOf(phone) {
  if (!phone.isAndroid) return phone.activity && viewOnIos(phone, phone.activity, {});
  return phone.tray.shown.has(CARD_ID) ? cardOnAndroid(phone, phone.tray.shown.get(CARD_ID)) : null;
}

/** The same shape as `cardOf`. */
export function widgetOf(phone) {
  if (!phone.widget) return { text: "", isGrey: false, buttons: {} };
  return phone.isAndroid
    ? widgetOnAndroid(phone)
    : viewOnIos(phone, phone.widget, { hidesOldButtons: true });
}

/** Every nudge notification so far: `{ identifier, content, hasSound }`. */
export const nudgesOf = (phone) =>
  phone.tray.history.filter(({ identifier }) => identifier !== CARD_ID);

export const openNudge = (phone, hex) =>
  phone.settle(() => {
    const notification = phone.tray.shown.get(`nudge-${hex}`);
    phone.tray.lastResponse = { actionIdentifier: OPEN_ACTION, notification };
    phone.running()?.emit("response", phone.tray.lastResponse);
  });
