import { useCallback, useEffect, useRef, useState } from "react";
import { PointsIcon } from "@assets/icons";
import Button from "@components/Button";
import Page from "@components/frames/Page";
import PageScroll from "@components/frames/PageScroll";
import StyledText from "@components/StyledText";
import StoredEmptyState from "../storage/StoredEmptyState";
import TroubleNotice from "../storage/TroubleNotice";
import BalanceEntry from "./BalanceEntry";

// Rows are drawn a step at a time and then stay, since Next needs the field below to exist.
const STEP = 14;
const ROWS_AHEAD = 3;

const BalancesPage = ({ holdings, texts, today, onType, onSave }) => {
  const [drawn, setDrawn] = useState(() =>
    holdings.reduce(
      (count, { currency }, at) =>
        texts[currency.id] ? Math.max(count, at + ROWS_AHEAD) : count,
      STEP,
    ),
  );
  const [refused, setRefused] = useState([]);
  const [inputs] = useState(() => new Map());

  // iOS selects a field's text on this call, and not for autoFocus.
  useEffect(() => {
    inputs.get(0)?.focus();
  }, [inputs]);

  const handleNext = useCallback((at) => inputs.get(at + 1)?.focus(), [inputs]);

  const handleFocus = useCallback(
    (at) =>
      setDrawn((count) => (at + ROWS_AHEAD < count ? count : count + STEP)),
    [],
  );

  const heightWhenGrown = useRef(0);
  const handleScroll = ({ nativeEvent }) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const isNearEnd =
      contentSize.height - contentOffset.y < 2 * layoutMeasurement.height;
    if (!isNearEnd || heightWhenGrown.current === contentSize.height) return;
    heightWhenGrown.current = contentSize.height;
    setDrawn((count) => count + STEP);
  };

  const handleSave = () => {
    const ids = onSave();
    setRefused(ids);
    inputs
      .get(holdings.findIndex(({ currency }) => currency.id === ids[0]))
      ?.focus();
  };

  if (holdings.length === 0) {
    return (
      <Page title="Update all">
        <StoredEmptyState
          from={["currencies"]}
          Icon={PointsIcon}
          title="No balances to update"
          text="Go back to Currencies, and add the points you hold."
        />
      </Page>
    );
  }
  return (
    <Page
      title="Update all"
      footer={<Button label="Save" onPress={handleSave} />}
    >
      <PageScroll onScroll={handleScroll} scrollEventThrottle={50}>
        <TroubleNotice />
        <StyledText look="muted">
          Type each new balance, or tap Same. Any that you leave alone is
          skipped.
        </StyledText>
        {holdings.slice(0, drawn).map((holding, at) => (
          <BalanceEntry
            key={holding.currency.id}
            holding={holding}
            at={at}
            isLast={at === holdings.length - 1}
            text={texts[holding.currency.id]}
            today={today}
            showsProblem={refused.includes(holding.currency.id)}
            inputs={inputs}
            onType={onType}
            onFocus={handleFocus}
            onNext={handleNext}
          />
        ))}
      </PageScroll>
    </Page>
  );
};

export default BalancesPage;
