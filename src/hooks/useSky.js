// The engine's snapshot, for the screen that is in front.
import { NavigationContext } from "@react-navigation/native";
import { use, useCallback, useSyncExternalStore } from "react";
import { useWorld } from "./useRuntime.js";

const wholeSnapshot = (snapshot) => snapshot;

/** A poll is drawn in a task of its own, instead of lengthening the one that takes it in. */
function followEngine(engine, notify) {
  let answeredAt = engine.getSnapshot().lastSuccessAt;
  let timer = null;
  function notifyLater() {
    timer = null;
    notify();
  }
  const unsubscribe = engine.subscribe(({ lastSuccessAt }) => {
    if (answeredAt !== null && answeredAt !== lastSuccessAt) timer ??= setTimeout(notifyLater);
    answeredAt = lastSuccessAt;
    if (timer === null) notify();
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/**
 * `select` must return a part of the snapshot or a plain value, never a new object.
 * A screen that is covered stays still, and catches up when it returns.
 */
export function useSky(select = wholeSnapshot) {
  const { engine } = useWorld();
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (notify) => {
      const stopEngine = followEngine(engine, () => (navigation?.isFocused() ?? true) && notify());
      const stopFocus = navigation?.addListener("focus", notify);
      return () => {
        stopEngine();
        stopFocus?.();
      };
    },
    [engine, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(engine.getSnapshot()));
}
