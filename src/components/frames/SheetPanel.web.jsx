import { useEffect, useEffectEvent, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

const CLOSING_PULL = 80;

/** The browser's sheet, which needs no animation or gesture library. Its head is what is swiped. */
const SheetPanel = ({
  style,
  contentStyle,
  topInset,
  canSwipeAway,
  onLeave,
  onClosed,
  head,
  children,
}) => {
  const grabbedAt = useRef(null);
  const [pull, setPull] = useState(0);

  // On the window and on release, so that a dialog over the sheet takes its own Escape first.
  const handleKey = useEffectEvent(({ key }) => key === "Escape" && onLeave());
  useEffect(() => {
    const listener = (event) => handleKey(event);
    window.addEventListener("keyup", listener);
    return () => window.removeEventListener("keyup", listener);
  }, []);

  const letGo = () => {
    grabbedAt.current = null;
    setPull(0);
  };
  const swipe = {
    onPointerDown: ({ target, currentTarget, pointerId, clientY }) => {
      if (!canSwipeAway || target.closest("button")) return;
      currentTarget.setPointerCapture(pointerId);
      grabbedAt.current = clientY;
    },
    onPointerMove: ({ clientY }) => {
      if (grabbedAt.current !== null)
        setPull(Math.max(0, clientY - grabbedAt.current));
    },
    onPointerUp: ({ clientY }) => {
      if (
        grabbedAt.current !== null &&
        clientY - grabbedAt.current > CLOSING_PULL
      )
        onClosed();
      letGo();
    },
    onPointerCancel: letGo,
  };

  return (
    <ScrollView
      style={[
        style,
        styles.panel,
        {
          maxHeight: `calc(100% - ${topInset}px)`,
          transform: `translateY(${pull}px)`,
        },
      ]}
      contentContainerStyle={contentStyle}
    >
      <View style={styles.head} {...swipe}>
        {head}
      </View>
      {children}
    </ScrollView>
  );
};

export default SheetPanel;

const styles = StyleSheet.create({
  panel: {
    position: "absolute",
    right: 0,
    bottom: 0,
    left: 0,
    animationKeyframes: { from: { transform: "translateY(100%)" } },
    animationDuration: "180ms",
    animationTimingFunction: "ease-out",
  },
  head: { touchAction: "none", userSelect: "none" },
});
