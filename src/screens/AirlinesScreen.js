// Followed airlines: those followed now, and a search by name or code for more.
import { useState } from "react";
import { TextField } from "../components/kit/TextField.js";
import { PageHeading } from "../components/kit/Headings.js";
import { LoadingBlocks, ReadFailure } from "../components/kit/Notices.js";
import { Page } from "../components/kit/Page.js";
import { AirlineMatches, FollowedAirlines } from "../components/settings/AirlineLists.js";
import { useFollowedAirlines } from "../hooks/useAirlines.js";

export function AirlinesScreen() {
  const [typed, setTyped] = useState("");
  const followed = useFollowedAirlines();
  const text = typed.trim();
  return (
    <Page hasBack>
      <PageHeading
        title="Followed airlines"
        explanation="Their flights earn a nudge in a session."
      />
      <TextField
        label="Airline name or code"
        placeholder="British Airways, BA or BAW"
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
        autoCapitalize="none"
        clearButtonMode="while-editing"
        returnKeyType="search"
      />
      {followed.isPending && <LoadingBlocks count={2} />}
      {followed.isError && <ReadFailure what="Your airlines" query={followed} />}
      {followed.isSuccess &&
        (text ? (
          <AirlineMatches text={text} followed={followed.data} />
        ) : (
          <FollowedAirlines followed={followed.data} />
        ))}
    </Page>
  );
}
