// Reads a watchable value from React.
import { useSyncExternalStore } from "react";

export const useStore = (store) => useSyncExternalStore(store.subscribe, store.getSnapshot);
