// Follows an aircraft's airline, for a nudge when one of its flights is near, or stops.
import { memo } from "react";
import { attempt } from "../../hooks/prompts.js";
import { useLogbookQuery } from "../../hooks/useLogbookQuery.js";
import { useWorld } from "../../hooks/useRuntime.js";
import { Button } from "../kit/Button.js";

export const FollowAirlineButton = memo(function FollowAirlineButton({ icao, name }) {
  const { airlines } = useWorld().logbook;
  const { data = [] } = useLogbookQuery(["airlines"], ["airlines"], airlines.list);
  const isFollowed = data.some((airline) => airline.icao === icao);
  const toggle = () =>
    attempt("That airline was not saved", () =>
      isFollowed ? airlines.unfollow(icao) : airlines.follow({ icao, name }),
    );
  return (
    <Button
      label={isFollowed ? `Following ${name}` : "Follow airline"}
      spokenLabel={isFollowed ? `Following ${name}. Stop following` : undefined}
      icon={isFollowed ? "checkmark" : "notifications-outline"}
      kind={isFollowed ? "done" : "outlined"}
      onPress={toggle}
    />
  );
});
