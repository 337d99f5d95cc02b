// What an import or a restore has added.
import { useNavigation } from "@react-navigation/native";
import { PageHeading } from "../kit/Headings.js";
import { TransferStep } from "./TransferStep.js";
import { addedPhrase } from "./transferWords.js";

export function TransferOutcome({ transfer }) {
  const navigation = useNavigation();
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
        explanation={added ? "Your life list is up to date." : "Your logbook held it all already."}
      />
    </TransferStep>
  );
}
