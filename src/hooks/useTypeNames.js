// Full names for type codes. A code stands in until its name is known, or if it has none.
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { typeLabel } from "../format.js";
import { useWorld } from "./useRuntime.js";

/** Gives a function from a code, or null, to what to call it. Diagnostics reports a failure. */
export function useTypeNames(codes) {
  const { reference } = useWorld();
  const wanted = [...new Set(codes.filter(Boolean))].sort();
  const { data: types } = useQuery({
    queryKey: ["reference", "types", wanted],
    queryFn: () => reference.types(wanted),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return (typeCode) => types?.get(typeCode)?.name ?? typeLabel({ typeCode });
}
