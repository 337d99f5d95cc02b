// The filters that the three views share.

const KINDS = [
  { key: "new", label: "New", fits: ({ history }) => history?.isNewTail || history?.isNewType },
  { key: "heavy", label: "Heavy", fits: ({ identity }) => identity?.isHeavy },
  { key: "unusual", label: "Unusual", fits: ({ identity }) => identity?.isUnusual },
  { key: "military", label: "Military", fits: ({ identity }) => identity?.isMilitary },
];
const AIRBORNE = { key: "airborne", label: "Airborne" };

export const SKY_FILTERS = [AIRBORNE, ...KINDS];

/** An aircraft of any chosen kind is kept. No filter hides an emergency. */
export function filterAircraft(aircraft, chosenKeys) {
  if (chosenKeys.length === 0) return aircraft;
  const kinds = KINDS.filter(({ key }) => chosenKeys.includes(key));
  const isAirborneOnly = chosenKeys.includes(AIRBORNE.key);
  return aircraft.filter(
    (one) =>
      one.emergencyKind ||
      (!(isAirborneOnly && one.group === "ground") &&
        (kinds.length === 0 || kinds.some(({ fits }) => fits(one)))),
  );
}
