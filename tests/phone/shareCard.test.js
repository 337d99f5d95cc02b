// Sharing the card on a phone: the real view-shot library and file module, over stand-in natives.
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { NativeModules } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { SharePreview } from "../../src/components/sessions/SharePreview.js";
import { discardSharedFiles } from "../../src/device/files";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
// The test renderer has no native views to number, so a view's test id stands for its handle.
jest.mock("react-native/Libraries/ReactNative/RendererProxy", () => ({
  ...jest.requireActual("react-native/Libraries/ReactNative/RendererProxy"),
  findNodeHandle: (view) => view?.props?.testID,
}));

const nativeViewShot = NativeModules.RNViewShot;

// A PNG's signature, with bytes that would not survive being treated as text.
const PICTURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a, 0x00, 0xff];
const FACTS = {
  date: "13 June 2026",
  detectionCount: 14,
  spotCount: 3,
  newTailCount: 2,
  newTypeCount: 1,
  closest: { type: "Boeing 737-800", distance: "1.2 km" },
  newTypeLines: ["Airbus A380-800"],
  isDemo: false,
};

const pressShare = () => fireEvent.press(screen.getByRole("button", { name: "Share" }));

beforeEach(async () => {
  shareAsync.mockReset();
  nativeViewShot.captureRef.mockReset().mockResolvedValue(btoa(String.fromCharCode(...PICTURE)));
  render(
    <SafeAreaProvider>
      <QueryClientProvider client={new QueryClient()}>
        <SharePreview facts={FACTS} onClose={() => {}} />
      </QueryClientProvider>
    </SafeAreaProvider>,
  );
  await screen.findByRole("button", { name: "Share" });
});

test("Share captures the card alone, and hands the share sheet that PNG as a file", async () => {
  pressShare();
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));

  expect(nativeViewShot.captureRef).toHaveBeenCalledWith(
    "share-card",
    expect.objectContaining({ format: "png", result: "base64" }),
  );
  const [uri, options] = shareAsync.mock.calls[0];
  expect(uri).toMatch(/^file:.*\/live-plane-spotting-13-june-2026\.png$/);
  expect(options).toMatchObject({ mimeType: "image/png", UTI: "public.png" });
  expect([...(await new File(uri).bytes())]).toEqual(PICTURE);

  discardSharedFiles();
  expect(new File(uri).exists).toBe(false);
});

test("a capture that fails is told in the preview, and can be tried again", async () => {
  nativeViewShot.captureRef.mockRejectedValueOnce(new Error("Out of memory."));
  pressShare();
  await screen.findByText("The card was not shared. Out of memory.");
  expect(shareAsync).not.toHaveBeenCalled();

  pressShare();
  await waitFor(() => expect(screen.queryByText(/was not shared/)).toBeNull());
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
});

test("the card's words ignore the phone's text size", () => {
  for (const words of ["13 June 2026", "14", "Airbus A380-800", "Live Plane Spotting"]) {
    expect(screen.getByText(words)).toHaveProp("allowFontScaling", false);
  }
});
