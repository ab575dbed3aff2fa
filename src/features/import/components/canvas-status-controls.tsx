import { StyleSheet, View } from "react-native";

import { useFloatingStyle } from "@/components/use-floating-style";
import { useDocumentState } from "@/features/editor/editor-context";
import { TracingControl } from "@/features/tracing/components/tracing-control";

import { LoadingFileRow } from "./loading-file-row";

/** Names the imported file that is being parsed after the project has opened. */
function LoadingIndicator() {
  const floatingStyle = useFloatingStyle();
  const fileName = useDocumentState(
    ({ project, assetContents }) =>
      project.importedAssets.find((asset) => !assetContents.has(asset.storedPath))?.fileName,
  );
  if (fileName === undefined) return null;
  return (
    <View style={[styles.pill, floatingStyle]}>
      <LoadingFileRow fileName={fileName} />
    </View>
  );
}

/** What imported files show over the canvas, under the readout. */
export function CanvasStatusControls() {
  return (
    <>
      <TracingControl />
      <LoadingIndicator />
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    paddingLeft: 10,
    paddingRight: 14,
    paddingVertical: 8,
    borderRadius: 18,
    pointerEvents: "none",
  },
});
