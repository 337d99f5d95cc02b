// react-query, set for data that lives on the phone and for an engine that does its own retries.
import { QueryClient } from "@tanstack/react-query";

export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: "always", retry: false, staleTime: Infinity } },
});
