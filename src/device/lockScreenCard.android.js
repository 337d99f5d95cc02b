// The lock-screen card on Android: one ongoing, silent notification that updates in place.
import * as Notifications from "expo-notifications";
import { joinFacts } from "../format.js";
import { lightPalette } from "../theme.js";
import { mayNotify } from "./notifications";
import { ageLine, clockTime, figuresLine } from "./surfaceWords.js";

const CARD_ID = "session-card";
const CARD_CHANNEL = "session";
// A button's identifier names the field of the state that holds its ticket.
const button = (identifier, buttonTitle) => ({
  identifier,
  buttonTitle,
  options: { opensAppToForeground: false },
});
const BUTTONS_BY_CATEGORY = {
  spotOrEnd: [button("spotTicket", "Spotted"), button("endTicket", "End")],
  endOnly: [button("endTicket", "End")],
};

let isPrepared = false;

async function prepare() {
  if (isPrepared) return;
  await Notifications.setNotificationChannelAsync(CARD_CHANNEL, {
    name: "Lock-screen card",
    description: "The nearest aircraft, during a session",
    // Many phones keep anything less important off the lock screen.
    importance: Notifications.AndroidImportance.DEFAULT,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
  for (const [category, buttons] of Object.entries(BUTTONS_BY_CATEGORY)) {
    await Notifications.setNotificationCategoryAsync(category, buttons);
  }
  isPrepared = true;
}

function contentOf(state) {
  const { title, subtitle, isOld, isLogged, endsAt, credit, spotTicket, endTicket } = state;
  const lines = [
    joinFacts(isOld && "Offline", figuresLine(state), isLogged && "Logged"),
    joinFacts(ageLine(state, Date.now()), credit),
  ];
  return {
    title: joinFacts(title, subtitle),
    subtitle: `Until ${clockTime(endsAt)}`,
    body: lines.filter(Boolean).join("\n"),
    color: isOld ? lightPalette.secondaryText : lightPalette.accent,
    categoryIdentifier: spotTicket ? "spotOrEnd" : "endOnly",
    data: { spotTicket, endTicket },
    sound: false,
    sticky: true,
    autoDismiss: false,
  };
}

export const lockScreenCard = {
  async show(state) {
    if (!(await mayNotify())) return;
    await prepare();
    await Notifications.scheduleNotificationAsync({
      identifier: CARD_ID,
      content: contentOf(state),
      trigger: { channelId: CARD_CHANNEL },
    });
  },
  hide: () => Notifications.dismissNotificationAsync(CARD_ID),
};
