// The airlines that are followed, and those that match a search. Each can be followed or dropped.
import { StyleSheet, View } from "react-native";
import { useAirlineSearch, useFollowing } from "../../hooks/useAirlines.js";
import { spacing } from "../../theme.js";
import { AppText } from "../kit/AppText.js";
import { Button } from "../kit/Button.js";
import { Caution, LoadingBlocks, Notice } from "../kit/Notices.js";
import { SettingGroup } from "./SettingRows.js";

const CODE_ADVICE = "Any three-letter code can be followed: it is how a callsign starts.";

function AirlineRow({ airline, isFollowed }) {
  const follow = useFollowing();
  const { icao, name } = airline;
  const verb = isFollowed ? "Unfollow" : "Follow";
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <AppText>{name}</AppText>
        <AppText variant="small" tone={isFollowed ? "positive" : "secondaryText"}>
          {name === icao ? `Callsigns that start with ${icao}` : icao}
          {isFollowed && " · following"}
        </AppText>
      </View>
      <Button
        kind={isFollowed ? "plain" : "outlined"}
        label={verb}
        spokenLabel={`${verb} ${name}`}
        onPress={() => follow(airline, !isFollowed)}
      />
    </View>
  );
}

function AirlineGroup({ title, airlines, followed }) {
  return (
    <SettingGroup title={title}>
      {airlines.map((airline) => (
        <AirlineRow
          key={airline.icao}
          airline={airline}
          isFollowed={followed.some(({ icao }) => icao === airline.icao)}
        />
      ))}
    </SettingGroup>
  );
}

export function FollowedAirlines({ followed }) {
  if (followed.length > 0) {
    return <AirlineGroup title="Following" airlines={followed} followed={followed} />;
  }
  return (
    <Notice
      headline="No airlines followed"
      explanation="Search for one above, or tap Follow airline on an aircraft."
    />
  );
}

export function AirlineMatches({ text, followed }) {
  const { matches, isSearching, error } = useAirlineSearch(text);
  const isEmpty = matches.length === 0;
  return (
    <View>
      {error && (
        <Caution
          message={`Names cannot be searched. ${error.message} ${CODE_ADVICE}`}
          style={styles.caution}
        />
      )}
      {!isEmpty && <AirlineGroup title="Matches" airlines={matches} followed={followed} />}
      {isEmpty && isSearching && <LoadingBlocks label="Searching" count={2} />}
      {isEmpty && !isSearching && !error && (
        <Notice headline="No airline by that name" explanation={CODE_ADVICE} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.tight,
    paddingVertical: spacing.tight,
    paddingLeft: spacing.base,
    paddingRight: spacing.tight,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: "50%" },
  caution: { marginTop: spacing.base },
});
