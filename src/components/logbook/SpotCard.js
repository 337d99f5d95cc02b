// A confirmed spot, as a solid card that opens it.
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { joinFacts } from "../../format.js";
import { useSettings } from "../../hooks/useRuntime.js";
import { spacing } from "../../theme.js";
import { AppText } from "../kit/AppText.js";
import { Panel } from "../kit/Panel.js";
import { Tag } from "../kit/Tag.js";
import { CardLines } from "./CardLines.js";
import {
  altitudeWords,
  distanceWords,
  flightFacts,
  loggedName,
  SOURCE_LABELS,
  spokenFacts,
  typeWords,
} from "./logWords.js";

const NOTE_LINES = 3;

/** `names` comes from `useNames`. `isFirst` marks the spot that began a life entry. */
export const SpotCard = memo(function SpotCard({ spot, names, isFirst, style }) {
  const navigation = useNavigation();
  const { units } = useSettings();
  const figures = [altitudeWords(spot.altFt, units), distanceWords(spot.distanceKm, units)];
  const hasFigures = figures.some(Boolean);
  const source = spot.source !== "app" && SOURCE_LABELS[spot.source];
  const first = isFirst && "First seen";
  return (
    <Panel
      testID="spot-card"
      label={spokenFacts(
        loggedName(spot),
        spot.time,
        typeWords(spot.typeCode, names),
        ...flightFacts(spot, names),
        ...figures,
        source,
        first,
        spot.note,
      )}
      onPress={() => navigation.navigate("Spot", { spotId: spot.id })}
      style={[styles.card, style]}
    >
      <CardLines item={spot} names={names} />
      {(hasFigures || source || first) && (
        <View style={styles.facts}>
          {hasFigures && <AppText variant="figure">{joinFacts(...figures)}</AppText>}
          {source && <Tag label={source} tone="secondaryText" />}
          {first && <Tag label={first} tone="positive" />}
        </View>
      )}
      {spot.note ? (
        <AppText variant="note" tone="secondaryText" numberOfLines={NOTE_LINES}>
          {spot.note}
        </AppText>
      ) : null}
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.tight, paddingVertical: spacing.snug },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.tight,
    rowGap: spacing.hair,
  },
});
