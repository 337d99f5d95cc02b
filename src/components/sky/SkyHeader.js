// The top of Sky: the mark, the feed's status and credit, and the session's controls.
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { FEED_CREDIT } from "../../config.js";
import { formatCountdown, formatSpan, joinFacts } from "../../format.js";
import { attempt } from "../../hooks/prompts.js";
import { useStyles } from "../../hooks/usePalette.js";
import { usePlace, useWorld } from "../../hooks/useRuntime.js";
import { useSky } from "../../hooks/useSky.js";
import { corners, spacing } from "../../theme.js";
import { AppMark } from "../kit/AppMark.js";
import { AppText } from "../kit/AppText.js";
import { Button, RoundButton } from "../kit/Button.js";
import { Divider } from "../kit/Panel.js";
import { StatusDot } from "../kit/Tag.js";
import { Tappable } from "../kit/Tappable.js";

const STATUS_TONES = {
  loading: "secondaryText",
  fresh: "positive",
  stale: "accent",
  offline: "danger",
};

// Back from the background the sky is old, but nothing has failed and an answer is on its way.
const statusOf = ({ status, isFailing }) => (status === "fresh" || isFailing ? status : "loading");
const ageOf = ({ status, time, lastSuccessAt }) =>
  status !== "fresh" && lastSuccessAt ? `${formatSpan(time - lastSuccessAt)} old` : null;
const sessionOf = ({ session }) => session?.id;
const countdownOf = ({ session, time }) => session && formatCountdown(session.endsAt - time);

function FeedStatus() {
  const styles = useStyles(stylesFor);
  const navigation = useNavigation();
  const status = useSky(statusOf);
  const age = useSky(ageOf);
  const word = usePlace().hasPosition ? status : "waiting";
  const credit = useWorld().isDemo ? "Simulated traffic" : FEED_CREDIT;
  return (
    <Tappable
      label={`${joinFacts(`Feed ${word}`, age, credit)}. Open the data credits`}
      onPress={() => navigation.navigate("Credits")}
      style={styles.dateline}
    >
      <View style={styles.status}>
        <StatusDot tone={STATUS_TONES[status]} />
        <AppText testID="feed-status" variant="label" tone={STATUS_TONES[status]}>
          {word}
        </AppText>
        {age && (
          <AppText variant="tag" tone="secondaryText">
            {age}
          </AppText>
        )}
      </View>
      <AppText variant="tag" tone="secondaryText">
        {credit}
      </AppText>
    </Tappable>
  );
}

function Countdown() {
  const countdown = useSky(countdownOf);
  return (
    <AppText
      testID="countdown"
      role="timer"
      aria-label={`${countdown} left in this session`}
      variant="figureMedium"
      tone="accent"
      style={useStyles(stylesFor).countdown}
    >
      {countdown}
    </AppText>
  );
}

function SessionControls() {
  const styles = useStyles(stylesFor);
  const navigation = useNavigation();
  const { engine } = useWorld();
  const sessionId = useSky(sessionOf);
  const start = () => attempt("The session did not start", engine.startSession);
  const stop = () =>
    attempt("The session did not stop", async () => {
      await engine.stopSession();
      navigation.navigate("Recap", { sessionId });
    });

  if (!sessionId) return <Button kind="filled" label="Start session" onPress={start} />;
  return (
    <View style={styles.session}>
      <Countdown />
      <Button label="Stop" spokenLabel="Stop session" onPress={stop} />
    </View>
  );
}

export const SkyHeader = memo(function SkyHeader() {
  const styles = useStyles(stylesFor);
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.line}>
        <AppMark />
        <RoundButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate("Settings")}
        />
      </View>
      <Divider />
      <View style={[styles.line, styles.wrapping]}>
        <FeedStatus />
        <SessionControls />
      </View>
    </View>
  );
});

const stylesFor = (palette) => ({
  header: { paddingHorizontal: spacing.gutter },
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.tight,
    paddingVertical: spacing.tight,
  },
  wrapping: { flexWrap: "wrap" },
  dateline: { justifyContent: "center", gap: spacing.hair, flexShrink: 1 },
  status: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.tight },
  session: { flexDirection: "row", alignItems: "center", gap: spacing.tight },
  countdown: {
    paddingHorizontal: spacing.snug,
    paddingVertical: spacing.tight,
    borderRadius: corners.round,
    overflow: "hidden",
    backgroundColor: palette.accentTint,
  },
});
