// What a CSV would add, after each row that it cannot add and why.
import { useMemo } from "react";
import { View } from "react-native";
import { aircraftLabel, formatCount, joinFacts } from "../../format.js";
import { useStyles } from "../../hooks/usePalette.js";
import { spacing } from "../../theme.js";
import { AppText } from "../kit/AppText.js";
import { CountStrip } from "../kit/Facts.js";
import { GroupHeading, PageHeading } from "../kit/Headings.js";
import { formatDay } from "../logbook/logWords.js";
import { TransferStep } from "./TransferStep.js";
import { addedPhrase, previewNotes } from "./transferWords.js";
import { RecyclingList } from "../kit/RecyclingList.js";

const section = (title, items, toLine) =>
  items.length === 0 ? [] : [{ heading: title, count: items.length }].concat(items.map(toLine));

const additionsOf = ({ fresh, completions }) =>
  addedPhrase({ spots: fresh.length, details: completions.length });

const rowLine = (tone) => (problem) => ({ problem, tone });

const linesOf = ({ rejected, omissions, fresh }) =>
  [
    section("Rejected rows", rejected, rowLine("danger")),
    section("Read without a detail", omissions, rowLine("accent")),
    section("To be added", fresh, (spot) => ({ spot })),
  ].flat();

const wordsOf = ({ problem, spot }) =>
  problem
    ? { title: `Row ${formatCount(problem.row)}`, detail: problem.reason }
    : {
        title: spot.registration ?? aircraftLabel(spot),
        detail: joinFacts(spot.typeCode, formatDay(spot.day), spot.note),
      };

function PreviewLine({ line }) {
  const styles = useStyles(stylesFor);
  if (line.heading) return <GroupHeading title={line.heading} count={formatCount(line.count)} />;
  const { title, detail } = wordsOf(line);
  return (
    <View accessible style={styles.line}>
      <AppText variant="bodyStrong" tone={line.tone}>
        {title}
      </AppText>
      <AppText variant="small" tone="secondaryText">
        {detail}
      </AppText>
    </View>
  );
}

const renderLine = ({ item }) => <PreviewLine line={item} />;
const kindOf = ({ heading }) => (heading ? "heading" : "line");

function PreviewSummary({ stage }) {
  const styles = useStyles(stylesFor);
  const { file, rejected, newTailCount, newTypeCount } = stage;
  const counts = [
    { label: "New tails", value: newTailCount },
    { label: "New types", value: newTypeCount },
    { label: "Rejected", value: rejected.length },
  ];
  return (
    <>
      <PageHeading
        label="Import"
        title={additionsOf(stage) ? `${additionsOf(stage)} to add` : "Nothing to add"}
        explanation={file.name}
      />
      <CountStrip counts={counts} />
      {previewNotes(stage).map((note) => (
        <AppText key={note} variant="note" tone="secondaryText" style={styles.note}>
          {note}
        </AppText>
      ))}
    </>
  );
}

export function ImportPreview({ transfer }) {
  const styles = useStyles(stylesFor);
  const { stage, importSpots } = transfer;
  const lines = useMemo(() => linesOf(stage), [stage]);
  const additions = additionsOf(stage);
  return (
    <TransferStep
      isBare
      transfer={transfer}
      action={Boolean(additions) && { label: `Add ${additions}`, onPress: importSpots }}
      leaveLabel={additions ? "Cancel" : "Close"}
    >
      <RecyclingList
        tabIndex={0}
        data={lines}
        renderItem={renderLine}
        getItemType={kindOf}
        ListHeaderComponent={<PreviewSummary stage={stage} />}
        contentContainerStyle={styles.content}
      />
    </TransferStep>
  );
}

const stylesFor = (palette) => ({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.open },
  note: { marginTop: spacing.tight },
  line: {
    paddingVertical: spacing.tight,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
});
