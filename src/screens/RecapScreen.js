// Recap: what one session held, live while it is active, and the card to share.
import { useState } from "react";
import { Button, RoundButton } from "../components/kit/Button.js";
import { LoadingBlocks, Notice, ReadFailure } from "../components/kit/Notices.js";
import { Page } from "../components/kit/Page.js";
import { cardFactsOf } from "../components/sessions/cardFacts.js";
import { RecapSummary } from "../components/sessions/RecapSummary.js";
import { SharePreview } from "../components/sessions/SharePreview.js";
import { useSettings, useWorld } from "../hooks/useRuntime.js";
import { useDeleteSession, useRecap } from "../hooks/useSessions.js";
import { useTypeNames } from "../hooks/useTypeNames.js";

function RecapPage({ recap, onDeleted }) {
  const { session, closest, newTypes, detectionCount, spotCount } = recap;
  const { units } = useSettings();
  const { isDemo } = useWorld();
  const deleteSession = useDeleteSession();
  const nameOfType = useTypeNames([closest?.typeCode, ...newTypes]);
  const [isSharing, setIsSharing] = useState(false);

  async function remove() {
    if (await deleteSession({ id: session.id, detectionCount, spotCount })) onDeleted();
  }

  return (
    <Page
      hasBack
      trailing={
        session.status !== "active" && (
          <RoundButton
            isBare
            icon="trash-outline"
            tone="danger"
            label="Delete session"
            onPress={remove}
          />
        )
      }
      footer={
        <Button
          kind="filled"
          icon="share-outline"
          label="Share card"
          onPress={() => setIsSharing(true)}
        />
      }
    >
      <RecapSummary recap={recap} nameOfType={nameOfType} units={units} />
      {isSharing && (
        <SharePreview
          facts={cardFactsOf(recap, { nameOfType, units, isDemo })}
          onClose={() => setIsSharing(false)}
        />
      )}
    </Page>
  );
}

export function RecapScreen({ navigation, route }) {
  const query = useRecap(route.params.sessionId);
  if (query.isSuccess && query.data) {
    return <RecapPage recap={query.data} onDeleted={() => navigation.goBack()} />;
  }
  return (
    <Page hasBack>
      {query.isPending && <LoadingBlocks />}
      {query.isError && <ReadFailure what="This recap" query={query} />}
      {query.isSuccess && (
        <Notice headline="This session was deleted" explanation="Its spots are in the Logbook." />
      )}
    </Page>
  );
}
