// What an import or a restore has added.
import { useNavigation } from "@react-navigation/native";
import { useLogCounts } from "../../hooks/useLog.js";
import { CountStrip } from "../kit/Facts.js";
import { PageHeading } from "../kit/Headings.js";
import { TransferStep } from "./TransferStep.js";
import { addedPhrase } from "./transferWords.js";

export function TransferOutcome({ transfer }) {
  const navigation = useNavigation();
  const counts = useLogCounts().data;
  const added = addedPhrase(transfer.stage.added);
  const openLifeList = () => navigation.popTo("Main", { screen: "LifeList" });
  return (
    <TransferStep
      transfer={transfer}
      action={{ label: "See your life list", onPress: openLifeList }}
      leaveLabel="Done"
    >
      <PageHeading
        label="Finished"
        title={added ? `Added ${added}` : "Nothing was added"}
        explanation={added ? "Your life list now stands at:" : "Your logbook held it all already."}
      />
      {counts && (
        <CountStrip
          counts={[
            { label: "Tails", value: counts.tails },
            { label: "Types", value: counts.types },
          ]}
        />
      )}
    </TransferStep>
  );
}
