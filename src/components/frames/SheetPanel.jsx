import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";

/** The part of a sheet that slides, scrolls and rises above the keyboard. */
const SheetPanel = ({
  style,
  contentStyle,
  topInset,
  canSwipeAway,
  onClosed,
  head,
  children,
}) => (
  <BottomSheet
    accessible={false}
    accessibilityRole="none"
    accessibilityLabel={null}
    backgroundComponent={null}
    handleComponent={null}
    style={style}
    topInset={topInset}
    enablePanDownToClose={canSwipeAway}
    keyboardBlurBehavior="restore"
    onClose={onClosed}
  >
    <BottomSheetScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    >
      {head}
      {children}
    </BottomSheetScrollView>
  </BottomSheet>
);

export default SheetPanel;
