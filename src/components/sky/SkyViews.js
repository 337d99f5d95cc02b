// The view in front, on the live sky. One that has been visited keeps its place while hidden.
import { memo, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useSettings } from "../../hooks/useRuntime.js";
import { useSky } from "../../hooks/useSky.js";
import { CrashGuard } from "../kit/CrashGuard.js";
import { SkyMap } from "../map/SkyMap.js";
import { SkyBoard } from "./SkyBoard.js";
import { filterAircraft } from "./skyFilters.js";
import { SkyList } from "./SkyList.js";
import { useSkyMessages } from "./useSkyMessages.js";

const VIEWS = { list: SkyList, map: SkyMap, board: SkyBoard };

const staysHidden = (before, after) => !before.isShown && !after.isShown;

const ViewLayer = memo(function ViewLayer({ name, isShown, ...shared }) {
  const SkyView = VIEWS[name];
  return (
    <View aria-hidden={!isShown} style={[styles.layer, !isShown && styles.hidden]}>
      <CrashGuard what={`The ${name}`}>
        <SkyView isShown={isShown} {...shared} />
      </CrashGuard>
    </View>
  );
}, staysHidden);

export function SkyViews({ view, filters, onClearFilters, ...selection }) {
  const sky = useSky();
  const { units } = useSettings();
  const aircraft = filterAircraft(sky.aircraft, filters);
  const messages = useSkyMessages({ sky, shownCount: aircraft.length, onClearFilters });
  const [visited, setVisited] = useState([view]);
  if (!visited.includes(view)) setVisited([...visited, view]);

  const shared = { sky, aircraft, filters, units, ...messages, ...selection };
  return (
    <View style={styles.fill}>
      {visited.map((name) => (
        <ViewLayer key={name} name={name} isShown={name === view} {...shared} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { position: "absolute", inset: 0 },
  // It keeps its size, so that its list need not be measured again.
  hidden: {
    opacity: 0,
    pointerEvents: "none",
    ...Platform.select({ web: { visibility: "hidden" } }),
  },
});
