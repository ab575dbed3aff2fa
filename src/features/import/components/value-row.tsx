import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { Row } from "@/components/row";

/** A read-only value at the end of a row, after its label. */
export function ValueRow({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible style={styles.row}>
      <AppText variant="label" isMuted>
        {label}
      </AppText>
      <AppText variant="bodyStrong">{value}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: "wrap", justifyContent: "space-between", rowGap: 2 },
});
