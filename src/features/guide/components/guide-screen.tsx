import { router } from "expo-router";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  type NativeScrollEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionButton } from "@/components/action-button";
import { useColors } from "@/components/color-scheme";
import { Row } from "@/components/row";
import { GUTTER } from "@/constants/layout";
import { DetailScreen } from "@/features/settings/components/detail-screen";

import { GUIDE_PAGES, GuidePage } from "./guide-page";

const FOOTER_ITEM_WIDTH = 220;

function PageIndicator({ pageIndex }: { pageIndex: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row
      style={styles.indicator}
      accessible
      aria-label={t("guide.progress", { number: pageIndex + 1, total: GUIDE_PAGES.length })}
    >
      {GUIDE_PAGES.map(({ name }, index) => (
        <View
          key={name}
          style={
            index === pageIndex
              ? [styles.dot, styles.currentDot, { backgroundColor: colors.foreground }]
              : [styles.dot, { backgroundColor: colors.sheetHandle }]
          }
        />
      ))}
    </Row>
  );
}

export function GuideScreen() {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, GUTTER);
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === GUIDE_PAGES.length - 1;

  function updatePageIndex({ contentOffset }: NativeScrollEvent) {
    setPageIndex(Math.round(contentOffset.x / width));
  }

  function showNextPage() {
    scrollRef.current?.scrollTo({ x: (pageIndex + 1) * width, animated: !isMotionReduced });
  }

  return (
    <DetailScreen title={t("guide.title")}>
      {/* A rotation changes the page width, so it remounts the pager at the same page. */}
      <ScrollView
        key={width}
        ref={scrollRef}
        testID="guide-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) => updatePageIndex(event.nativeEvent)}
        onContentSizeChange={() =>
          scrollRef.current?.scrollTo({ x: pageIndex * width, animated: false })
        }
      >
        {GUIDE_PAGES.map((page, index) => (
          <GuidePage key={page.name} page={page} isCurrent={index === pageIndex} />
        ))}
      </ScrollView>
      <View style={[styles.footer, width > height && styles.landscapeFooter, { paddingBottom }]}>
        <PageIndicator pageIndex={pageIndex} />
        <ActionButton
          label={t(isLastPage ? "common.done" : "guide.next")}
          onPress={isLastPage ? () => router.back() : showNextPage}
          style={styles.button}
        />
      </View>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  indicator: { width: FOOTER_ITEM_WIDTH, justifyContent: "center" },
  dot: { width: 8, height: 8, borderRadius: 4 },
  currentDot: { width: 24 },
  footer: { paddingTop: 12, alignItems: "center", gap: 16 },
  landscapeFooter: { flexDirection: "row", justifyContent: "space-evenly" },
  button: { width: FOOTER_ITEM_WIDTH },
});
