// Guidance with a working compass: the arrow, and how far to move the phone.
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { formatDegrees, formatLook } from "../../format.js";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { useTextScale } from "../../hooks/usePalette.js";
import { spacing } from "../../theme.js";
import { AppText } from "../kit/AppText.js";
import { CountStrip } from "../kit/Facts.js";
import { FinderDial } from "./FinderDial.js";
import { FinderMiddle } from "./FinderMiddle.js";

// The height of the heading, the figures and the footer, and how much of it grows with the text.
const OTHER_PARTS_PT = 430;
const OTHER_TEXT_PT = 160;
const SMALLEST_DIAL_PT = 130;

/** The dial takes the room that is left, so that nobody has to scroll with a raised arm. */
function useDialSize() {
  const { width, height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const takenPt = top + bottom + OTHER_PARTS_PT + OTHER_TEXT_PT * (useTextScale() - 1);
  return Math.max(SMALLEST_DIAL_PT, Math.min(width - 2 * spacing.open, height - takenPt));
}

const move = (degrees, forward, backward) => ({
  label: degrees < 0 ? backward : forward,
  value: formatDegrees(Math.abs(degrees)),
});

export function ArrowGuide({ aircraft, guidance }) {
  const size = useDialSize();
  const { rightDeg, upDeg, arrowDeg, isOnTarget } = guidance;
  useAnnouncement(isOnTarget && "On target");
  return (
    <>
      <FinderMiddle>
        <FinderDial arrowDeg={arrowDeg} isOnTarget={isOnTarget} size={size} />
        <AppText
          aria-live="polite"
          variant="heading"
          tone={isOnTarget ? "onTarget" : "text"}
          isCentred
        >
          {isOnTarget ? "On target" : "Follow the arrow"}
        </AppText>
        <AppText variant="note" tone="secondaryText" isCentred>
          {isOnTarget ? formatLook(aircraft) : "Aim the phone like a camera."}
        </AppText>
      </FinderMiddle>
      <CountStrip counts={[move(rightDeg, "Right", "Left"), move(upDeg, "Up", "Down")]} />
    </>
  );
}
