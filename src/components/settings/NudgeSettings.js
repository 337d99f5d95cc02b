// Which aircraft earn a nudge: the five reasons, the low-pass threshold and the followed airlines.
import { useNavigation } from "@react-navigation/native";
import { UNUSUAL_ABOVE_RANK } from "../../config.js";
import { countOf } from "../../format.js";
import { useFollowedAirlines } from "../../hooks/useAirlines.js";
import { useChangeSettings } from "../../hooks/useChangeSettings.js";
import { useSettings } from "../../hooks/useRuntime.js";
import { LowPassField } from "./LowPassField.js";
import { LinkRow, SettingGroup, SwitchRow } from "./SettingRows.js";

const MOST_NAMED_AIRLINES = 2;
const REASON_ROWS = {
  emergency: {
    icon: "warning-outline",
    title: "Emergency",
    detail: "Declared, or squawking 7500, 7600 or 7700",
  },
  unusual: {
    icon: "sparkles-outline",
    title: "Unusual type",
    detail: `Outside the ${UNUSUAL_ABOVE_RANK} commonest`,
  },
  heavy: { icon: "airplane-outline", title: "Heavy aircraft", detail: "Wake class heavy or super" },
  low: { icon: "trending-down-outline", title: "Low pass", detail: "Lower than you set here" },
  airline: {
    icon: "star-outline",
    title: "An airline you follow",
    detail: "Any of its flights in range",
  },
};

function followedPhrase(airlines) {
  if (!airlines) return null;
  if (airlines.length > MOST_NAMED_AIRLINES) return countOf(airlines.length, "airline");
  return airlines.map(({ name }) => name).join(", ") || "None yet";
}

export function NudgeSettings() {
  const navigation = useNavigation();
  const { nudges, lowPassFt, units } = useSettings();
  const changeSettings = useChangeSettings();
  const followed = useFollowedAirlines();

  const switchFor = (reason) => (
    <SwitchRow
      {...REASON_ROWS[reason]}
      isOn={nudges[reason]}
      onChange={(isOn) => changeSettings({ nudges: { ...nudges, [reason]: isOn } })}
    />
  );
  return (
    <SettingGroup title="Nudges" note="Only during a session, once for each aircraft and reason.">
      {switchFor("emergency")}
      {switchFor("unusual")}
      {switchFor("heavy")}
      {switchFor("low")}
      <LowPassField
        lowPassFt={lowPassFt}
        units={units}
        onChange={(feet) => changeSettings({ lowPassFt: feet })}
      />
      {switchFor("airline")}
      <LinkRow
        icon="list-outline"
        title="Followed airlines"
        detail={followedPhrase(followed.data)}
        onPress={() => navigation.navigate("Airlines")}
      />
    </SettingGroup>
  );
}
