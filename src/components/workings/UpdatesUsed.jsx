import { memo } from "react";
import { describeUse, formatDay, formatPoints } from "@core";
import Copy from "../Copy";
import FirstFew from "../FirstFew";

const renderEntry = (entry) => (
  <Copy key={entry.update.id} look="caption">
    {`${formatDay(entry.update.date)} · ${formatPoints(entry.update.balance)} · ${describeUse(entry)}`}
  </Copy>
);

const UpdatesUsed = ({ entries }) => (
  <FirstFew
    items={entries}
    count={14}
    noun="updates"
    renderItem={renderEntry}
  />
);

export default memo(UpdatesUsed);
