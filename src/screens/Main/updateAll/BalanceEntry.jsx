import { memo, useCallback } from "react";
import { StyleSheet } from "react-native";
import Pill from "@components/cards/Pill";
import NumberField from "@components/fields/NumberField";
import StyledText from "@components/StyledText";
import TouchTarget, { REPEATS } from "@components/TouchTarget";
import { balanceText, readEntry } from "@core";
import { useColumn } from "@utils/useColumn";

/** One row of Update all. Its `text` is undefined while it is skipped. `inputs` holds each row's field by its place. */
const BalanceEntry = ({
  holding: { currency, facts },
  at,
  isLast,
  text,
  today,
  showsProblem,
  inputs,
  onType,
  onFocus,
  onNext,
}) => {
  const { id, name } = currency;
  const { fitsPairs } = useColumn();
  const {
    status,
    balance,
    isSame = false,
    problem,
  } = readEntry({ facts, text, today });
  const value = text ?? balanceText(facts);
  const handleChange = (typed) => onType(id, typed);

  const keepInput = useCallback(
    (field) => {
      inputs.set(at, field);
    },
    [inputs, at],
  );

  const sameSwitch = (
    <TouchTarget
      role="switch"
      aria-label={`Same for ${name}`}
      aria-checked={isSame}
      onPress={() => handleChange(isSame ? undefined : balanceText(facts))}
      style={styles.same}
    >
      <Pill look="label" text="Same" tone={isSame ? "good" : "plain"} />
    </TouchTarget>
  );

  return (
    <NumberField
      ref={keepInput}
      name="balance"
      label={name}
      tag={
        <StyledText look={balance === undefined ? "caption" : "tag"}>
          {status}
        </StyledText>
      }
      value={value}
      changeFrom={facts.balance}
      error={showsProblem ? problem : undefined}
      isFilledIn={text === undefined}
      hasRoomForKeys={fitsPairs}
      accessory={sameSwitch}
      dataSet={isLast ? undefined : REPEATS}
      selectTextOnFocus={!problem}
      returnKeyType={isLast ? "done" : "next"}
      submitBehavior={isLast ? "blurAndSubmit" : "submit"}
      onChange={handleChange}
      onFocus={() => onFocus(at)}
      onBlur={() => text === "" && handleChange(undefined)}
      onSubmitEditing={() => onNext(at)}
    />
  );
};

export default memo(BalanceEntry);

const styles = StyleSheet.create({
  same: { justifyContent: "center", paddingLeft: 2, paddingRight: 8 },
});
