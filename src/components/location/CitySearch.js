// The city field and the airports that it finds. Choosing one gives its position.
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useDeferredValue } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { joinFacts } from "../../format.js";
import { useStyles } from "../../hooks/usePalette.js";
import { useWorld } from "../../hooks/useRuntime.js";
import { SHORTEST_PLACE_CHARACTERS } from "../../reference/search.js";
import { spacing } from "../../theme.js";
import { AppText } from "../kit/AppText.js";
import { TextField } from "../kit/TextField.js";
import { Caution, LoadingBlocks, Notice } from "../kit/Notices.js";
import { Tappable } from "../kit/Tappable.js";

const placeOf = ({ lat, lon, city, code }) => ({ lat, lon, name: `${city} (${code})` });

function AirportRow({ airport, onChoose }) {
  const styles = useStyles(stylesFor);
  const { city, region, country, name, code } = airport;
  const town = region ? `${city}, ${region}` : city;
  return (
    <Tappable
      label={[name, town, country, code].join(", ")}
      onPress={() => onChoose(placeOf(airport))}
      style={styles.row}
    >
      <View style={styles.words}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="small" tone="secondaryText">
          {joinFacts(town, country)}
        </AppText>
      </View>
      <AppText variant="figureMedium" tone="accent">
        {code}
      </AppText>
    </Tappable>
  );
}

function Results({ search, text, onChoose, onUseCoordinates }) {
  const toCoordinates = { label: "Type coordinates", onPress: onUseCoordinates };
  if (search.isError) {
    return (
      <Caution
        tone="danger"
        message={`The list of airports could not be read. ${search.error.message} Coordinates still work.`}
        actions={[{ label: "Try again", onPress: () => search.refetch() }, toCoordinates]}
      />
    );
  }
  if (text.trim().length < SHORTEST_PLACE_CHARACTERS) return null;
  if (search.data?.length > 0) {
    return (
      <View>
        {search.data.map((airport) => (
          <AirportRow key={airport.icao} airport={airport} onChoose={onChoose} />
        ))}
      </View>
    );
  }
  if (search.isFetching) return <LoadingBlocks label="Searching" count={3} />;
  return (
    <Notice
      headline="No airport by that name"
      explanation="Try the nearest larger town, in Latin letters, or an airport's code."
      action={toCoordinates}
    />
  );
}

export function CitySearch({ control, onChoose, onUseCoordinates }) {
  const { reference } = useWorld();
  const { field } = useController({ control, name: "city" });
  const text = useDeferredValue(field.value);
  // It runs for an empty field too, which opens the database while the user types.
  const search = useQuery({
    queryKey: ["airportSearch", text],
    queryFn: () => reference.searchAirports(text),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  return (
    <>
      <TextField
        label="City or airport"
        placeholder="London, Heathrow or LHR"
        hint={field.value ? null : "Directions are measured from the airport you choose."}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
      />
      <Results {...{ search, text, onChoose, onUseCoordinates }} />
    </>
  );
}

const stylesFor = (palette) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.snug,
    paddingVertical: spacing.snug,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  words: { flex: 1 },
});
