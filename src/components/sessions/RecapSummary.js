// The top of a recap: its statement, counts, closest pass, and what was new.
import { StyleSheet, View } from "react-native";
import { aircraftLabel, formatDistance, formatSpan, joinFacts, NOT_KNOWN } from "../../format.js";
import { useSky } from "../../hooks/useSky.js";
import { spacing } from "../../theme.js";
import { AppText } from "../kit/AppText.js";
import { CountStrip, FactLine } from "../kit/Facts.js";
import { GroupHeading, PageHeading } from "../kit/Headings.js";
import { TagGroup } from "../kit/Tag.js";
import { dateOf, hoursOf, outcomeOf, statusTagOf } from "./sessionWords.js";

function Duration({ recap: { session, durationMs } }) {
  const span = useSky(({ time }) =>
    formatSpan(
      session.status === "active" ? Math.min(time, session.endsAt) - session.startedAt : durationMs,
    ),
  );
  return <FactLine isMeasured label="Duration" value={span} testID="duration" />;
}

function Firsts({ title, names, testID }) {
  return (
    <View testID={testID}>
      <GroupHeading title={title} count={names.length} />
      {names.length === 0 && (
        <AppText variant="note" tone="secondaryText">
          None in this session.
        </AppText>
      )}
      <TagGroup tags={names.map((label) => ({ label, tone: "positive" }))} />
    </View>
  );
}

/** `nameOfType` turns a type's code into its name. */
export function RecapSummary({ recap, nameOfType, units }) {
  const { session, closest, detectionCount, spotCount, newTails, newTypes } = recap;
  return (
    <View>
      <PageHeading
        variant="statement"
        label={dateOf(session.startedAt)}
        title={outcomeOf(recap)}
        explanation={joinFacts(hoursOf(session), statusTagOf(session).label)}
      />
      <CountStrip
        counts={[
          { label: "Detections", value: detectionCount },
          { label: "Spots", value: spotCount },
        ]}
        style={styles.counts}
      />
      <Duration recap={recap} />
      <FactLine
        isMeasured
        label="Closest pass"
        value={closest ? formatDistance(closest.minDistanceKm, units) : NOT_KNOWN}
        testID="closest-pass"
      />
      {closest && (
        <FactLine
          label="Closest aircraft"
          value={joinFacts(aircraftLabel(closest), nameOfType(closest.typeCode))}
        />
      )}
      <Firsts title="New tails" names={newTails} testID="new-tails" />
      <Firsts
        title="New types"
        names={newTypes.map((code) =>
          joinFacts(code, nameOfType(code) !== code && nameOfType(code)),
        )}
        testID="new-types"
      />
    </View>
  );
}

const styles = StyleSheet.create({ counts: { marginBottom: spacing.tight } });
