// Diagnostics: how the data source is doing, live.
import { PageHeading } from "../components/kit/Headings.js";
import { Page } from "../components/kit/Page.js";
import { FeedFacts, ReferenceFacts } from "../components/settings/DiagnosticFacts.js";

export function DiagnosticsScreen() {
  return (
    <Page hasBack>
      <PageHeading
        title="Diagnostics"
        explanation="Counted since the app started, and sent nowhere."
      />
      <FeedFacts />
      <ReferenceFacts />
    </Page>
  );
}
