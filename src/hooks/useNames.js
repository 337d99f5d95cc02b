// Full names for type and airline codes. A list shows the codes until the names arrive.
import { useEffect, useMemo } from "react";
import { createStore } from "../store.js";
import { useWorld } from "./useRuntime.js";
import { useStore } from "./useStore.js";

// The reference never changes while the app runs, so a name read once serves every screen.
const namesRead = createStore({ types: new Map(), airlines: new Map() });

async function readNames(reference, table, codes) {
  const unread = codes.filter((code) => code && !namesRead.getSnapshot()[table].has(code));
  if (unread.length === 0) return;
  const found = await reference[table](unread);
  if (found.size === 0) return;
  const known = namesRead.getSnapshot();
  namesRead.set({ ...known, [table]: new Map([...known[table], ...found]) });
}

/**
 * `items` is a stable list of things with a `typeCode` or an `airlineCode`. Returns
 * `{ type(code), airline(code) }`, which fall back to the code.
 */
export function useNames(items) {
  const { engine, reference } = useWorld();
  const { types, airlines } = useStore(namesRead);

  useEffect(() => {
    const codesOf = (field) => items.map((item) => item[field]);
    Promise.all([
      readNames(reference, "types", codesOf("typeCode")),
      readNames(reference, "airlines", codesOf("airlineCode")),
    ]).catch(engine.recordProblem);
  }, [engine, items, reference]);

  return useMemo(
    () => ({
      type: (code) => types.get(code)?.name ?? code,
      airline: (code) => airlines.get(code)?.name ?? code,
    }),
    [types, airlines],
  );
}

/** The same for one thing, which may not have been read yet. */
export function useNamesOf(item) {
  const { typeCode, airlineCode } = item ?? {};
  return useNames(useMemo(() => [{ typeCode, airlineCode }], [typeCode, airlineCode]));
}
