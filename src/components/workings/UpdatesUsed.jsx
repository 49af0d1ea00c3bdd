import { memo } from "react";
import { describeUse, formatDay, formatPoints } from "@core";
import StyledText from "../StyledText";
import ShowMoreList from "../ShowMoreList";

const renderEntry = (entry) => (
  <StyledText key={entry.update.id} look="caption">
    {`${formatDay(entry.update.date)} · ${formatPoints(entry.update.balance)} · ${describeUse(entry)}`}
  </StyledText>
);

const UpdatesUsed = ({ entries }) => (
  <ShowMoreList
    items={entries}
    count={14}
    noun="updates"
    renderItem={renderEntry}
  />
);

export default memo(UpdatesUsed);
