// FlashList, as every list in the app uses it.
import { FlashList } from "@shopify/flash-list";
import { useLayoutEffect, useRef } from "react";
import { View } from "react-native";

// A size can be reported after its row has gone or moved, and FlashList throws on the old index.
function GuardedCell({ index, onLayout, ...view }) {
  const current = useRef(null);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => {
      current.current = null;
    };
  }, [onLayout]);
  return <View {...view} onLayout={(event) => current.current?.(event)} />;
}

export function RecyclingList(props) {
  return <FlashList CellRendererComponent={GuardedCell} {...props} />;
}
