import { Children, type ReactNode, type RefObject, useLayoutEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutRectangle, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MIN_TOUCH_SIZE, TILE_RADIUS } from "@/constants/layout";
import { clampNumber } from "@/geometry/scalar";

import { ActiveGradient } from "./active-gradient";
import { AppText } from "./app-text";
import { Backdrop } from "./backdrop";
import { useColors } from "./color-scheme";
import { Icon, type IconName } from "./icon";
import { ScreenPortal } from "./screen-portal";
import { Touchable } from "./touchable";
import { useBackButton } from "./use-back-button";
import { useFloatingStyle } from "./use-floating-style";
import { useModalEffect } from "./use-modal-effect";

const MARGIN = 12;
const PADDING = 6;

/** Returns one column, or two of equal length for more than `maxRowCount` items. */
function splitIntoColumns(items: ReactNode[], maxRowCount: number): ReactNode[][] {
  if (items.length <= maxRowCount) return [items];
  const rowCount = Math.ceil(items.length / 2);
  return [items.slice(0, rowCount), items.slice(rowCount)];
}

interface FlyoutPanelProps {
  side: "right" | "below";
  onClose: () => void;
  children: ReactNode;
}

function FlyoutPanel({
  anchorRef,
  side,
  onClose,
  children,
}: FlyoutPanelProps & { anchorRef: RefObject<View | null> }) {
  const { t } = useTranslation();
  const floatingStyle = useFloatingStyle();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [anchor, setAnchor] = useState<LayoutRectangle | null>(null);
  const [panel, setPanel] = useState<LayoutRectangle | null>(null);
  useBackButton(onClose);
  useModalEffect(true);
  useLayoutEffect(() => {
    anchorRef.current?.measureInWindow((x, y, width, height) => setAnchor({ x, y, width, height }));
  }, [anchorRef, windowSize, insets]);

  function getPosition() {
    if (!anchor || !panel) return { opacity: 0 };
    const left =
      side === "right"
        ? anchor.x + anchor.width + MARGIN
        : anchor.x + (anchor.width - panel.width) / 2;
    const top = side === "right" ? anchor.y - 8 : anchor.y + anchor.height + MARGIN;
    return {
      left: clampNumber(
        left,
        insets.left + MARGIN,
        windowSize.width - insets.right - panel.width - MARGIN,
      ),
      top: clampNumber(
        top,
        insets.top + MARGIN,
        windowSize.height - insets.bottom - panel.height - MARGIN,
      ),
    };
  }

  const availableHeight = windowSize.height - insets.top - insets.bottom - 2 * (MARGIN + PADDING);
  const columns = splitIntoColumns(
    Children.toArray(children),
    Math.floor(availableHeight / MIN_TOUCH_SIZE),
  );
  return (
    <View style={StyleSheet.absoluteFill} accessibilityViewIsModal onAccessibilityEscape={onClose}>
      <Backdrop
        accessible
        focusable
        role="button"
        aria-label={t("common.close")}
        onPress={onClose}
      />
      <View
        role="menu"
        onLayout={(event) => setPanel(event.nativeEvent.layout)}
        style={[
          styles.panel,
          floatingStyle,
          { maxWidth: windowSize.width - 2 * MARGIN },
          getPosition(),
        ]}
      >
        {columns.map((items, index) => (
          <View key={index} style={styles.column}>
            {items}
          </View>
        ))}
      </View>
    </View>
  );
}

/** A labelled menu beside the control `anchor`. */
export function Flyout({
  anchor,
  isOpen,
  ...panelProps
}: FlyoutPanelProps & { anchor: ReactNode; isOpen: boolean }) {
  const anchorRef = useRef<View>(null);
  return (
    <View ref={anchorRef} collapsable={false}>
      {anchor}
      {isOpen && (
        <ScreenPortal>
          <FlyoutPanel anchorRef={anchorRef} {...panelProps} />
        </ScreenPortal>
      )}
    </View>
  );
}

interface FlyoutItemProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isActive?: boolean;
  /** Makes the item a checkbox. */
  isChecked?: boolean;
}

export function FlyoutItem({ label, icon, onPress, isActive, isChecked }: FlyoutItemProps) {
  const colors = useColors();
  const foreground = isActive ? colors.activeForeground : colors.foreground;
  return (
    <Touchable
      label={label}
      role={isChecked === undefined ? "menuitem" : "checkbox"}
      aria-checked={isChecked}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.item}
    >
      {isActive && <ActiveGradient borderRadius={TILE_RADIUS} />}
      <Icon name={icon} color={foreground} />
      <AppText variant="field" color={foreground} style={styles.label}>
        {label}
      </AppText>
      {isChecked !== undefined && (
        <Icon
          name={isChecked ? "check-circle" : "circle-outline"}
          color={isChecked ? colors.selectionOutline : colors.mutedForeground}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { position: "absolute", padding: PADDING, borderRadius: 18, flexDirection: "row" },
  column: { flexShrink: 1 },
  item: {
    minWidth: 168,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  label: { flexGrow: 1, flexShrink: 1, marginRight: 4 },
});
