// Tells the app when a button of the live activity or the widget has left a tap in the inbox.
import { sessionModule } from "./sessionModule.js";
import { tapStore } from "./tapStore";

export async function receiveSurfaceTaps(onTapStored) {
  sessionModule().addListener("onTap", onTapStored);
  // The tap that launches a killed app is written before anything listens.
  if ((await tapStore.list()).length > 0) await onTapStored();
}
