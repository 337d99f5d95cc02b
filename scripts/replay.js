// Runs the app's engine over recorded feed answers, and prints what it shows each second.
import { once } from "node:events";
import { openNodeReference } from "./support/openReference.js";
import { readRecording, readReplayArguments, ReplayInputError } from "./support/replayInput.js";
import { replayFrames } from "./support/replayFrames.js";

// A reader such as `head` closes the pipe once it has enough.
process.stdout.on("error", (error) => {
  if (error.code !== "EPIPE") throw error;
  process.exit(0);
});

try {
  const { file, ...options } = readReplayArguments(process.argv.slice(2));
  const answers = readRecording(file);
  const reference = await openNodeReference();
  for await (const frame of replayFrames({ answers, reference, ...options })) {
    if (!process.stdout.write(`${JSON.stringify(frame)}\n`)) await once(process.stdout, "drain");
  }
} catch (error) {
  if (!(error instanceof ReplayInputError)) throw error;
  console.error(error.message);
  process.exitCode = 2;
}
