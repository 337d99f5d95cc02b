// Units and appearance.
import { joinFacts, unitsOf } from "../../format.js";
import { useChangeSettings } from "../../hooks/useChangeSettings.js";
import { useSettings } from "../../hooks/useRuntime.js";
import { AppText } from "../kit/AppText.js";
import { SegmentPicker } from "../kit/Choices.js";
import { SettingBlock, SettingGroup } from "./SettingRows.js";

const UNIT_CHOICES = [
  { value: "metric", label: "Metric" },
  { value: "imperial", label: "Imperial" },
  { value: "aviation", label: "Aviation" },
];
const APPEARANCES = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export function DisplaySettings() {
  const { units, appearance } = useSettings();
  const changeSettings = useChangeSettings();
  const { distance, altitude, speed } = unitsOf(units);
  return (
    <SettingGroup title="Display">
      <SettingBlock>
        <AppText>Units</AppText>
        <SegmentPicker
          label="Units"
          options={UNIT_CHOICES}
          value={units}
          onChange={(value) => changeSettings({ units: value })}
        />
        <AppText variant="small" tone="secondaryText">
          {joinFacts(
            `Distance in ${distance.symbol}`,
            `altitude in ${altitude.symbol}`,
            `speed in ${speed.symbol}`,
          )}
        </AppText>
      </SettingBlock>
      <SettingBlock>
        <AppText>Appearance</AppText>
        <SegmentPicker
          label="Appearance"
          options={APPEARANCES}
          value={appearance}
          onChange={(value) => changeSettings({ appearance: value })}
        />
      </SettingBlock>
    </SettingGroup>
  );
}
