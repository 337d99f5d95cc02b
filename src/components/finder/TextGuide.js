// Guidance in words, for when an arrow would mislead, with the reason and what to do about it.
import { formatLook } from "../../format.js";
import { AppText } from "../kit/AppText.js";
import { Caution } from "../kit/Notices.js";
import { FinderMiddle } from "./FinderMiddle.js";

const CALIBRATE = "move the phone in a figure of eight, away from cars, magnets and metal.";
const REASONS = {
  missing: `No compass reading, so there is no arrow. If this phone has a compass, calibrate it: ${CALIBRATE}`,
  poor: `The compass needs calibrating. Hold it flat, then ${CALIBRATE}`,
  frozen: "The feed is down. This is where the aircraft was last reported, and it has moved since.",
  noHeight: "This aircraft reports no height, so there is no arrow.",
};

/** `reason` is a key of REASONS. With any other, such as "starting", the words stand alone. */
export function TextGuide({ aircraft, reason }) {
  return (
    <>
      <FinderMiddle>
        <AppText variant="label" tone="accent">
          {reason === "frozen" ? "Last reported" : "Where to look"}
        </AppText>
        <AppText variant="statement" isCentred>
          {formatLook(aircraft)}
        </AppText>
        <AppText variant="explanation" tone="secondaryText" isCentred>
          A fist at arm’s length covers about 10°.
        </AppText>
      </FinderMiddle>
      {REASONS[reason] && <Caution icon="compass-outline" message={REASONS[reason]} />}
    </>
  );
}
