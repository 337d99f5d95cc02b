// Renders a view to a PNG, and hands it to the share sheet, or to the browser's downloads.
import { captureRef } from "react-native-view-shot";
import { shareFile } from "./files";

export async function shareViewAsImage(view, name) {
  // As bytes, the picture gets a name of ours, in the folder that Clear all data empties.
  const encoded = await captureRef(view, { format: "png", result: "base64" });
  const contents = Uint8Array.from(atob(encoded), (character) => character.charCodeAt(0));
  await shareFile({ name, contents, mimeType: "image/png", appleType: "public.png" });
}
