// A step that is running, and how far it has come.
import { View } from "react-native";
import { useStyles } from "../../hooks/usePalette.js";
import { corners, spacing } from "../../theme.js";
import { AppText } from "../kit/AppText.js";
import { Page } from "../kit/Page.js";

const BAR_HEIGHT_PT = 6;

export function TransferProgress({ label, percent }) {
  const styles = useStyles(stylesFor);
  return (
    <Page>
      <View style={styles.middle}>
        <AppText role="heading" variant="heading" isCentred>
          {label}
        </AppText>
        <View
          accessible
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
        <AppText variant="figure" tone="secondaryText" isCentred>
          {`${percent}%`}
        </AppText>
        <AppText variant="explanation" tone="secondaryText" isCentred>
          If this is interrupted, your logbook stays as it was.
        </AppText>
      </View>
    </Page>
  );
}

const stylesFor = (palette) => ({
  middle: { flexGrow: 1, justifyContent: "center", gap: spacing.snug },
  track: { overflow: "hidden", borderRadius: corners.round, backgroundColor: palette.hairline },
  bar: { height: BAR_HEIGHT_PT, backgroundColor: palette.accent },
});
