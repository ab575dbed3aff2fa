import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HEADER_HEIGHT } from "@/constants/layout";

import { Row } from "./row";
import { useGutterStyle } from "./use-gutter-style";

/** The row at the top of a screen, below the status bar. */
export function HeaderBar({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const gutterStyle = useGutterStyle();
  return (
    <Row style={[gutterStyle, { marginTop: insets.top, height: HEADER_HEIGHT }]}>{children}</Row>
  );
}
