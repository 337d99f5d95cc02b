// Types that the typed text may mean. They stand in the footer, where the keyboard cannot hide them.
import { useFormState, useWatch } from "react-hook-form";
import { ScrollView, StyleSheet } from "react-native";
import { joinFacts } from "../../format.js";
import { useTypeSuggestions } from "../../hooks/useTypeSuggestions.js";
import { spacing } from "../../theme.js";
import { FilterChip } from "../kit/Choices.js";

export function TypeSuggestions({ form }) {
  const field = { control: form.control, name: "typeCode" };
  const { suggestions } = useTypeSuggestions(useWatch(field));
  const { dirtyFields, isSubmitted } = useFormState(field);
  if (!dirtyFields.typeCode || suggestions.length === 0) return null;
  const choose = (code) =>
    form.setValue("typeCode", code, { shouldDirty: true, shouldValidate: isSubmitted });
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Suggested types"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map(({ code, name }) => (
        <FilterChip key={code} label={joinFacts(code, name)} onPress={() => choose(code)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -spacing.gutter, marginTop: -spacing.tight },
  chips: { gap: spacing.tight, paddingHorizontal: spacing.gutter },
});
