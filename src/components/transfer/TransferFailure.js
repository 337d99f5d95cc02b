// Why the last step failed, announced as it appears.
import { View } from "react-native";
import { Caution } from "../kit/Notices.js";

export function TransferFailure({ message }) {
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="assertive">
      <Caution tone="danger" message={message} />
    </View>
  );
}
