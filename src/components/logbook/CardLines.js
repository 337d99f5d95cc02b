// The lines that a spot's card and a detection's card have in common.
import { StyleSheet, View } from "react-native";
import { joinFacts } from "../../format.js";
import { spacing } from "../../theme.js";
import { AppText } from "../kit/AppText.js";
import { flightFacts, loggedName, typeWords } from "./logWords.js";

export function CardLines({ item, names }) {
  const flight = joinFacts(...flightFacts(item, names));
  return (
    <View>
      <View style={styles.top}>
        <AppText variant="heading" style={styles.name}>
          {loggedName(item)}
        </AppText>
        {item.time && (
          <AppText variant="figure" tone="secondaryText">
            {item.time}
          </AppText>
        )}
      </View>
      <AppText>{typeWords(item.typeCode, names)}</AppText>
      {flight ? (
        <AppText variant="small" tone="secondaryText">
          {flight}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: "row", alignItems: "baseline", gap: spacing.tight },
  name: { flex: 1 },
});
