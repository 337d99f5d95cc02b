// Where taps wait on iOS: files in the app group, which the buttons' intents write.
import { sessionModule } from "./sessionModule.js";

export const tapStore = {
  list: async () => sessionModule().listTaps(),
  remove: async (id) => sessionModule().removeTap(id),
};
