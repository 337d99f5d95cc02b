// Shows the card over black, exactly as it will be sent, and sends it.
import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { APP_NAME } from "../../config.js";
import { shareViewAsImage } from "../../device/shareImage.js";
import { PaletteContext } from "../../hooks/usePalette.js";
import { darkPalette, spacing } from "../../theme.js";
import { AppText } from "../kit/AppText.js";
import { Button } from "../kit/Button.js";
import { Failure } from "../kit/Notices.js";
import { Overlay } from "../kit/Overlay.js";
import { RecapCard } from "./RecapCard.js";

const fileNameOf = ({ date }) => `${APP_NAME} ${date}.png`.toLowerCase().replaceAll(" ", "-");

export function SharePreview({ facts, onClose }) {
  const card = useRef(null);
  const sharing = useMutation({
    mutationFn: () => shareViewAsImage(card, fileNameOf(facts)),
    networkMode: "always",
    gcTime: 0,
  });

  return (
    <Overlay label="Share card" onClose={onClose}>
      <PaletteContext value={darkPalette}>
        <SafeAreaView style={styles.backdrop}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.stage}>
            <RecapCard ref={card} facts={facts} />
            <AppText variant="note" tone="secondaryText" isCentred>
              It holds no coordinates and no place name.
            </AppText>
          </ScrollView>
          <View style={styles.actions}>
            {/* The modal covers the toast, so a failure is told here. */}
            <Failure
              message={sharing.error && `The card was not shared. ${sharing.error.message}`}
            />
            <Button
              kind="filled"
              icon="share-outline"
              label="Share"
              disabled={sharing.isPending}
              onPress={() => sharing.mutate()}
            />
            <Button kind="plain" label="Close" onPress={onClose} />
          </View>
        </SafeAreaView>
      </PaletteContext>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: darkPalette.scrim },
  stage: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.base,
    paddingHorizontal: spacing.tight,
    paddingVertical: spacing.gutter,
  },
  actions: { gap: spacing.tight, paddingHorizontal: spacing.gutter, paddingVertical: spacing.snug },
});
