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
  const { isDirty, isSubmitted } = form.formState;
  const guard = useDiscardGuard(isDirty);
  const saving = useMutation({
    mutationFn: save,
    networkMode: "always",
    onSuccess: (saved) => saved && guard.leave(),
  });

  /** Sets a field as if it had been typed in. */
  function fill(name, text) {
    form.setValue(name, text, { shouldDirty: true });
    if (isSubmitted) form.trigger();
  }

  return {
    form: { control: form.control, setFocus: form.setFocus, fill },
    guard,
    isDirty,
    // It stays so while the screen slides away, or a second tap would save a second spot.
    isSaving: saving.isPending || Boolean(saving.data),
    submit: form.handleSubmit((typed) => saving.mutate(typed)),
  };
}
