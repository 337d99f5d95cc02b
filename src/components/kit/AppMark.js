// The app's mark, with its name beside it.
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { brandMark } from "../../brandMark.js";
import { APP_NAME } from "../../config.js";
import { usePalette, useStyles } from "../../hooks/usePalette.js";
import { spacing } from "../../theme.js";
import { AppText } from "./AppText.js";

const MARK_PT = 34;

export function MarkDrawing() {
  const { accent, text } = usePalette();
  const { size, dial, aircraft, aircraftPlacement } = brandMark;
  return (
    <Svg width={MARK_PT} height={MARK_PT} viewBox={`0 0 ${size} ${size}`} aria-hidden>
      <Path d={dial} stroke={accent} strokeWidth={2} strokeLinecap="round" fill="none" />
      <Path d={aircraft} transform={aircraftPlacement} fill={text} />
    </Svg>
  );
}

export function AppMark({ style }) {
  const styles = useStyles(stylesFor);
  return (
    <View style={[styles.line, style]}>
      <MarkDrawing />
      <AppText variant="nameplate" tone="accent" style={styles.name}>
        {APP_NAME}
      </AppText>
    </View>
  );
}

const stylesFor = () => ({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.snug, flexShrink: 1 },
  name: { flexShrink: 1 },
});
