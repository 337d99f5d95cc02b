// The frame of a step that waits for a decision: its actions, a way out, and any failure.
import { Button } from "../kit/Button.js";
import { Page } from "../kit/Page.js";
import { Failure } from "../kit/Notices.js";

/** `action` is the filled button, if the step has one. */
export function TransferStep({ transfer, action, leaveLabel = "Cancel", ...page }) {
  const footer = (
    <>
      <Failure message={transfer.failure} />
      {action && <Button kind="filled" {...action} />}
      <Button label={leaveLabel} onPress={transfer.cancel} />
    </>
  );
  return <Page hasBack footer={footer} {...page} />;
}
