// The choice of view, and the filters that apply to all three.
import { memo, useState } from "react";
import { View } from "react-native";
import { useStyles } from "../../hooks/usePalette.js";
import { spacing } from "../../theme.js";
import { RoundButton } from "../kit/Button.js";
import { ChipGroup, FilterChip, SegmentPicker } from "../kit/Choices.js";
import { SKY_FILTERS } from "./skyFilters.js";

const VIEWS = [
  { value: "list", label: "List" },
  { value: "map", label: "Map" },
  { value: "board", label: "Board" },
];

export const ViewControls = memo(function ViewControls({ view, onView, filters, onFilters }) {
  const styles = useStyles(stylesFor);
  const [isOpen, setIsOpen] = useState(false);
  const isFiltered = filters.length > 0;
  const toggle = (key) =>
    onFilters(filters.includes(key) ? filters.filter((other) => other !== key) : [...filters, key]);
  // Put away, the filters that are on stay in sight, so that none hides aircraft unnoticed.
  const shown = SKY_FILTERS.filter(({ key }) => isOpen || filters.includes(key));

  return (
    <View style={styles.controls}>
      <View style={styles.line}>
        <SegmentPicker
          label="View"
          options={VIEWS}
          value={view}
          onChange={onView}
          style={styles.views}
        />
        <RoundButton
          icon="funnel-outline"
          label="Filters"
          aria-expanded={isOpen}
          tone={isOpen || isFiltered ? "accent" : "text"}
          onPress={() => setIsOpen(!isOpen)}
        />
      </View>
      <ChipGroup>
        {shown.map(({ key, label }) => (
          <FilterChip
            key={key}
            label={label}
            isOn={filters.includes(key)}
            onPress={() => toggle(key)}
          />
        ))}
      </ChipGroup>
    </View>
  );
});

const stylesFor = () => ({
  controls: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.tight },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.tight },
  views: { flex: 1 },
});
