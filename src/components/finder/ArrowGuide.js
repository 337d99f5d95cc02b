// Guidance with a working compass: the arrow, and how far to move the phone.
import { useWindowDimensions, View } from "react-native";
import { formatDegrees, formatLook } from "../../format.js";
import { useStyles } from "../../hooks/usePalette.js";
import { spacing } from "../../theme.js";
import { AppText } from "../kit/AppText.js";
import { CountStrip } from "../kit/Facts.js";
import { FinderDial } from "./FinderDial.js";

// What the dial leaves on a short phone is enough for the heading, the figures and the footer.
const OTHER_PARTS_PT = 440;
const SMALLEST_DIAL_PT = 140;

const move = (degrees, forward, backward) => ({
  label: degrees < 0 ? backward : forward,
  value: formatDegrees(Math.abs(degrees)),
});

export function ArrowGuide({ aircraft, guidance }) {
  const styles = useStyles(stylesFor);
  const { width, height } = useWindowDimensions();
  const { rightDeg, upDeg, arrowDeg, isOnTarget } = guidance;
  const size = Math.max(
    SMALLEST_DIAL_PT,
    Math.min(width - 2 * spacing.open, height - OTHER_PARTS_PT),
  );
  return (
    <>
      <View style={styles.middle}>
        <FinderDial arrowDeg={arrowDeg} isOnTarget={isOnTarget} size={size} />
        <View style={styles.words}>
          <AppText
            aria-live="polite"
            variant="heading"
            tone={isOnTarget ? "onTarget" : "text"}
            isCentred
          >
            {isOnTarget ? "On target" : "Follow the arrow"}
          </AppText>
          <AppText variant="note" tone="secondaryText" isCentred>
            {isOnTarget ? formatLook(aircraft) : "Aim the back of the phone, like a camera."}
          </AppText>
        </View>
      </View>
      <CountStrip counts={[move(rightDeg, "Right", "Left"), move(upDeg, "Up", "Down")]} />
    </>
  );
}

const stylesFor = () => ({
  middle: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.base,
    paddingBottom: spacing.base,
  },
  words: { gap: spacing.hair },
});
