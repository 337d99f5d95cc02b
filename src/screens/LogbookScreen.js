// Logbook: confirmed spots and detections, kept apart and grouped by day.
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../components/kit/AppText.js";
import { Button, RoundButton } from "../components/kit/Button.js";
import { SegmentPicker } from "../components/kit/Choices.js";
import { PageHeading } from "../components/kit/Headings.js";
import { Page } from "../components/kit/Page.js";
import { daysOf } from "../components/logbook/dateRanges.js";
import { EmptyLog } from "../components/logbook/EmptyLog.js";
import { hasLogFilter, LogFilters, NO_LOG_FILTERS } from "../components/logbook/LogFilters.js";
import { LogList } from "../components/logbook/LogList.js";
import { countOf } from "../format.js";
import { useLogCounts, useLogPages, useToday } from "../hooks/useLog.js";
import { spacing } from "../theme.js";

const LOGS = [
  { value: "spots", label: "Confirmed Spots" },
  { value: "detections", label: "Detections" },
];
const NOUNS = { spots: "spot", detections: "detection" };

export function LogbookScreen({ navigation }) {
  const [log, setLog] = useState("spots");
  const [filters, setFilters] = useState(NO_LOG_FILTERS);
  const { dates, ...codes } = filters;
  const pages = useLogPages(log, { ...daysOf(dates, useToday()), ...codes });
  const total = useLogCounts().data?.[log];

  const header = (
    <>
      <PageHeading
        variant="titleItalic"
        title="Your logbook."
        trailing={
          <RoundButton
            icon="add"
            label="Type in a spot"
            onPress={() => navigation.navigate("Spot")}
          />
        }
      />
      <View style={styles.summary}>
        <AppText variant="explanation" tone="secondaryText">
          {total === undefined ? null : `${countOf(total, NOUNS[log])} in all`}
        </AppText>
        <Button
          kind="plain"
          label="Import and export"
          onPress={() => navigation.navigate("Transfer")}
          style={styles.transfer}
        />
      </View>
      <SegmentPicker label="List" options={LOGS} value={log} onChange={setLog} />
      {(total !== 0 || hasLogFilter(filters)) && (
        <LogFilters log={log} filters={filters} onChange={setFilters} />
      )}
    </>
  );

  return (
    <Page isBare>
      <LogList
        pages={pages}
        header={header}
        empty={<EmptyLog {...pages.shown} onClearFilters={() => setFilters(NO_LOG_FILTERS)} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.base,
    marginTop: -spacing.base,
    marginBottom: spacing.hair,
  },
  transfer: { paddingHorizontal: spacing.hair, marginHorizontal: -spacing.hair },
});
