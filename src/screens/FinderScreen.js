// The Finder: points the phone, and so the eye, at one aircraft.
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { ArrowGuide } from "../components/finder/ArrowGuide.js";
import { TextGuide } from "../components/finder/TextGuide.js";
import { Button, RoundButton } from "../components/kit/Button.js";
import { PageHeading } from "../components/kit/Headings.js";
import { Notice } from "../components/kit/Notices.js";
import { Page } from "../components/kit/Page.js";
import { aircraftLabel, formatDistance, joinFacts, typeLabel } from "../format.js";
import { useStyles } from "../hooks/usePalette.js";
import { usePointing } from "../hooks/usePointing.js";
import { useSettings, useWorld } from "../hooks/useRuntime.js";
import { useSky } from "../hooks/useSky.js";
import { useSpotting } from "../hooks/useSpotting.js";
import { spacing } from "../theme.js";

const STATUS_BAR_PT = 3;

function reasonNotToAim(aircraft, isFrozen) {
  if (!aircraft) return "gone";
  if (isFrozen) return "frozen";
  return aircraft.elevationDeg === null ? "noHeight" : null;
}

export function FinderScreen({ navigation, route }) {
  const styles = useStyles(stylesFor);
  const { hex } = route.params;
  const { engine } = useWorld();
  const { units } = useSettings();
  const { markSpotted } = useSpotting();
  const { isFrozen } = useSky();
  const aircraft = engine.find(hex);
  const obstacle = reasonNotToAim(aircraft, isFrozen);
  const { sensors, guidance } = usePointing(obstacle ? null : hex);
  const isAiming = !obstacle && guidance !== null;

  // Someone who saw it just before it left the feed can still log it.
  const [shown, setShown] = useState(aircraft);
  if (aircraft && aircraft !== shown) setShown(aircraft);

  return (
    <Page
      isBare
      footer={
        shown && <Button kind="filled" label="Mark Spotted" onPress={() => markSpotted(shown)} />
      }
    >
      <View
        style={[styles.bar, isAiming && (guidance.isOnTarget ? styles.found : styles.seeking)]}
      />
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <PageHeading
          label="Finder"
          title={aircraftLabel(shown ?? { hex })}
          explanation={
            shown &&
            joinFacts(
              typeLabel(shown),
              aircraft && formatDistance(aircraft.distanceKm, units),
              aircraft?.isEstimate && "position estimated",
            )
          }
          trailing={<RoundButton icon="close" label="Close" onPress={() => navigation.goBack()} />}
        />
        {isAiming && <ArrowGuide aircraft={aircraft} guidance={guidance} />}
        {!isAiming && aircraft && <TextGuide aircraft={aircraft} reason={obstacle ?? sensors} />}
        {!aircraft && (
          <View style={styles.gone}>
            <Notice
              headline="This aircraft has left the feed"
              explanation="It has landed, or flown out of range. The Finder resumes if it returns."
            />
          </View>
        )}
      </ScrollView>
    </Page>
  );
}

const stylesFor = (palette) => ({
  bar: { height: STATUS_BAR_PT, backgroundColor: palette.hairline },
  seeking: { backgroundColor: palette.accent },
  found: { backgroundColor: palette.onTarget },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.base },
  gone: { flexGrow: 1, justifyContent: "center" },
});
