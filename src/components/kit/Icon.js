// An outline Ionicon. It decorates; the control around it carries the label.
import { memo } from "react";
import Ionicons from "@expo/vector-icons/Ionicons";
import { usePalette } from "../../hooks/usePalette.js";
import { iconSizes } from "../../theme.js";

export const Icon = memo(function Icon({ name, size = "medium", tone = "text" }) {
  return <Ionicons name={name} size={iconSizes[size]} color={usePalette()[tone]} aria-hidden />;
});
