// The low-pass threshold. It is saved when the typing ends, so that half a number never counts.
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { formatAltitude, formatCount } from "../../format.js";
import { TextField } from "../kit/TextField.js";
import { SettingBlock } from "./SettingRows.js";
import { readLowPass } from "./settingValues.js";

export function LowPassField({ lowPassFt, units, onChange }) {
  const navigation = useNavigation();
  const [draft, setDraft] = useState(null);
  const [error, setError] = useState(null);

  function type(text) {
    setDraft(text);
    setError(null);
  }

  function save() {
    if (draft === null) return;
    const typed = readLowPass(draft);
    if (typed.error) {
      setError(`${typed.error} It is still ${formatCount(lowPassFt)} ft.`);
      return;
    }
    setDraft(null);
    onChange(typed.lowPassFt);
  }

  // Going back with the keyboard open does not blur the field.
  const saveOnLeaving = useEffectEvent(save);
  useEffect(() => navigation.addListener("beforeRemove", () => saveOnLeaving()), [navigation]);

  const height = units === "metric" ? `About ${formatAltitude(lowPassFt, units)}` : "Measured";
  return (
    <SettingBlock>
      <TextField
        label="Low pass below, in feet"
        value={draft ?? formatCount(lowPassFt)}
        hint={`${height} above the ground where you stand.`}
        error={error}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={type}
        onBlur={save}
      />
    </SettingBlock>
  );
}
