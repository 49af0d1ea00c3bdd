import { useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { sized, themedStyles } from "@assets/theme";
import Button from "@components/Button";
import StyledText from "@components/StyledText";
import Page from "@components/frames/Page";
import WelcomePicture from "@components/WelcomePicture";
import { DISCLAIMER } from "@core";
import { useSave } from "@hooks/useSave";
import { saveSettings } from "@redux/thunks/settingsThunks";
import { useColumn } from "@utils/useColumn";
import TroubleNotice from "../Main/storage/TroubleNotice";

const CARDS = [
  {
    picture: "typing",
    title: "You type the balances",
    text: "Travel Points Tracker tells you when your points can book a trip, and what waiting costs. Enter the airline, hotel and bank points that you hold: each programme is a “currency”. The app never asks for a login, and everything stays on this device.",
  },
  {
    picture: "lines",
    title: "Two lines, one month",
    text: "One line is the points you will hold. The other is what your trip will cost. Where they meet you can book, and you see what the wait costs in dollars.",
  },
  { picture: "sums", title: "Arithmetic, not advice", text: DISCLAIMER },
];

const Welcome = () => {
  const styles = useStyles();
  const { width, height } = useColumn();
  const save = useSave();
  const pager = useRef(null);
  const [current, setCurrent] = useState(0);
  // While "Next" slides the pager, positions on the way are not the user's choice.
  const heading = useRef(null);
  const isLast = current === CARDS.length - 1;

  const handleScroll = ({ nativeEvent }) => {
    const page = Math.round(nativeEvent.contentOffset.x / width);
    if (page === heading.current) heading.current = null;
    if (heading.current === null) setCurrent(page);
  };

  const handleNext = () => {
    heading.current = current + 1;
    setCurrent(current + 1);
    pager.current.scrollTo({ x: (current + 1) * width });
  };

  const footer = (
    <>
      <View
        style={styles.dots}
        accessible
        role="img"
        aria-label={`Page ${current + 1} of ${CARDS.length}`}
      >
        {CARDS.map(({ title }, at) => (
          <View
            key={title}
            style={[styles.dot, at === current && styles.stretched]}
          />
        ))}
      </View>
      {isLast ? (
        <Button
          label="Accept and start"
          onPress={() => save(saveSettings, { disclaimerAccepted: true })}
        />
      ) : (
        <Button label="Next" onPress={handleNext} />
      )}
    </>
  );

  return (
    <Page footer={footer}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={handleScroll}
        onScrollBeginDrag={() => (heading.current = null)}
        contentContainerStyle={styles.pages}
      >
        {CARDS.map(({ picture, title, text }, at) => (
          <ScrollView
            key={title}
            style={{ width }}
            contentContainerStyle={styles.card}
            aria-hidden={at !== current}
            tabIndex={at === current ? 0 : -1}
          >
            {/* Someone whose settings failed to load lands here too. */}
            {at === current && <TroubleNotice />}
            <View style={styles.picture}>
              <WelcomePicture
                name={picture}
                size={Math.min(width - 80, height * 0.62 - 190)}
              />
            </View>
            <StyledText
              look="page"
              role="heading"
              aria-level={1}
              style={sized(24)}
            >
              {title}
            </StyledText>
            <StyledText look="lead">{text}</StyledText>
          </ScrollView>
        ))}
      </ScrollView>
    </Page>
  );
};

export default Welcome;

const useStyles = themedStyles((colors) => ({
  pages: { height: "100%" },
  card: {
    gap: 10,
    paddingHorizontal: 24,
    paddingTop: "12%",
    paddingBottom: 12,
  },
  picture: { alignItems: "center", marginBottom: "6%" },
  dots: {
    flexDirection: "row",
    justifyContent: "center",
    gap: 8,
    paddingVertical: 10,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.mutedText,
  },
  stretched: { width: 22, backgroundColor: colors.held },
}));
