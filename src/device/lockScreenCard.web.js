// A browser has no lock screen: the card's state is kept for the panel on the Sky screen.
import { createStore } from "../store.js";

const shown = createStore(null);

export const lockScreenCard = {
  show: async (state) => shown.set(state),
  hide: async () => shown.set(null),
  subscribe: shown.subscribe,
  getSnapshot: shown.getSnapshot,
};
