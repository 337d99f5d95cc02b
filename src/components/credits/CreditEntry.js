// One credited source: its name and its licence, both links, and what it gives the app.
import { Linking, View } from "react-native";
import { attempt } from "../../hooks/prompts.js";
import { useStyles } from "../../hooks/usePalette.js";
import { spacing } from "../../theme.js";
import { AppText } from "../kit/AppText.js";
import { Icon } from "../kit/Icon.js";
import { Tappable } from "../kit/Tappable.js";

function OutsideLink({ name, url, variant, tone }) {
  const styles = useStyles(stylesFor);
  return (
    <Tappable
      role="link"
      label={name}
      onPress={() => attempt("The link did not open", () => Linking.openURL(url))}
      style={styles.link}
    >
      <AppText variant={variant} tone={tone} style={styles.words}>
        {name}
      </AppText>
      <Icon name="open-outline" size="small" tone="accent" />
    </Tappable>
  );
}

export function CreditEntry({ source, isLead }) {
  const styles = useStyles(stylesFor);
  return (
    <View>
      <OutsideLink {...source} variant={isLead ? "title" : "bodyStrong"} />
      <AppText
        variant={isLead ? "explanation" : "small"}
        tone="secondaryText"
        style={!isLead && styles.tucked}
      >
        {source.sentence}
      </AppText>
      <OutsideLink {...source.licence} variant="smallStrong" tone="accent" />
    </View>
  );
}

const stylesFor = () => ({
  link: { flexDirection: "row", alignItems: "center", gap: spacing.tight },
  words: { flexShrink: 1 },
  // The links' targets are taller than their words, which would leave the sentence adrift.
  tucked: { marginVertical: -spacing.tight, pointerEvents: "none" },
});
