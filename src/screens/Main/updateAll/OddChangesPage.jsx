import { useState } from "react";
import Button from "@components/Button";
import Card from "@components/cards/Card";
import NumberField from "@components/fields/NumberField";
import Segments from "@components/fields/Segments";
import Page from "@components/frames/Page";
import PageScroll from "@components/frames/PageScroll";
import StyledText from "@components/StyledText";
import { readReplyAmount, tellOddChange } from "@core";

/** Every odd change among the `entries`, on one page. `onSave` takes the replies by currency id. */
const OddChangesPage = ({ entries, onSave, onReturn }) => {
  const [replies, setReplies] = useState({});
  const [showsProblems, setShowsProblems] = useState(false);

  const handleSave = () =>
    Object.values(replies).some((reply) => readReplyAmount(reply).problem)
      ? setShowsProblems(true)
      : onSave(replies);

  const renderQuestion = ({ holding, odd }) => {
    const { id, name } = holding.currency;
    const { title, message, choices } = tellOddChange(odd, name);
    const reply = replies[id] ?? { amount: "" };
    const amend = (fields) =>
      setReplies((old) => ({
        ...old,
        [id]: { ...reply, ...old[id], ...fields },
      }));
    return (
      <Card key={id}>
        <StyledText look="title">{name}</StyledText>
        <StyledText look="muted">{message}</StyledText>
        <Segments
          label={title}
          options={choices.filter(({ value }) => value !== "amount")}
          value={reply.choice}
          onChange={(choice) => amend({ choice })}
        />
        {reply.choice === "oneOff" && (
          <NumberField
            name="oneOffPoints"
            label={`Amount for ${name}, if you know it`}
            unit="points"
            hint="With it, the rest of the change counts as earning."
            value={reply.amount}
            error={showsProblems ? readReplyAmount(reply).problem : undefined}
            onChange={(amount) => amend({ amount })}
          />
        )}
      </Card>
    );
  };

  return (
    <Page
      title="Before you save"
      footer={<Button label="Save" onPress={handleSave} />}
    >
      <PageScroll>
        <StyledText look="muted">
          These changes are unusual, so check them for a typo. One that you
          leave unanswered is saved, and asked about later.
        </StyledText>
        <Button look="small" label="Change the balances" onPress={onReturn} />
        {entries.filter(({ odd }) => odd).map(renderQuestion)}
      </PageScroll>
    </Page>
  );
};

export default OddChangesPage;
