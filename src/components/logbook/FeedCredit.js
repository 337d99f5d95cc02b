// The feed's credit, under spots or detections of which any came from it.
import { StyleSheet } from "react-native";
import { FEED_CREDIT } from "../../config.js";
import { useWorld } from "../../hooks/useRuntime.js";
import { spacing } from "../../theme.js";
import { AppText } from "../kit/AppText.js";

export function FeedCredit({ items }) {
  if (useWorld().isDemo || !items.some(({ hex }) => hex)) return null;
  return (
    <AppText variant="tag" tone="secondaryText" isCentred style={styles.credit}>
      {FEED_CREDIT}
    </AppText>
  );
}

const styles = StyleSheet.create({ credit: { marginTop: spacing.base } });
