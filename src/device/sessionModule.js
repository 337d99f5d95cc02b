// The app's own native module, in modules/watch-session.
import { requireNativeModule } from "expo";

// Looked up on use, so that a build without it reports a problem and still shows the sky.
export const sessionModule = () => requireNativeModule("WatchSession");
