// The form of one spot, held to the logbook's own rules.
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useDiscardGuard } from "./useDiscardGuard.js";

const toFieldErrors = (errors) =>
  Object.fromEntries(
    Object.entries(errors).map(([name, message]) => [name, { type: "rule", message }]),
  );

/**
 * `check(typed)` is a check from spotRules. `save(typed)` resolves to nothing if it failed, having
 * said so, and the typing then stays on the screen.
 */
export function useSpotForm({ values, check, save }) {
  const form = useForm({
    values,
    resetOptions: { keepDirtyValues: true },
    resolver(typed) {
      const { errors } = check(typed);
      return errors ? { values: {}, errors: toFieldErrors(errors) } : { values: typed, errors: {} };
    },
  });
  const { isDirty } = form.formState;
  const guard = useDiscardGuard(isDirty);
  const saving = useMutation({
    mutationFn: save,
    networkMode: "always",
    onSuccess: (saved) => saved && guard.leave(),
  });

  return {
    form,
    guard,
    isDirty,
    // It stays so while the screen slides away, or a second tap would save a second spot.
    isSaving: saving.isPending || Boolean(saving.data),
    submit: form.handleSubmit((typed) => saving.mutate(typed)),
  };
}
