import {
  answerTo,
  matchingChange,
  newOddChange,
  newOneOff,
  tellMatch,
  tellOddChange,
  withAnswer,
  withDraft,
  withOneOffsInPlace,
} from "@core";
import { useDialog } from "@hooks/useDialog";

/**
 * The questions that go with saving or deleting an update of a described
 * currency. Each resolves to undefined when the user backs out.
 */
export const useUpdateQuestions = (description) => {
  const { ask } = useDialog();
  const { currency, updates, movements, today } = description ?? {};

  /** Resolves to `{ answer, choice, odd }`, or to `{}` when the updates as they will be raise nothing new. */
  const askAboutOddChange = async (
    after,
    { draftId, amount, dismiss } = {},
  ) => {
    const odd = newOddChange({
      updates,
      after: withOneOffsInPlace(updates, after),
      draftId,
      today,
    });
    if (!odd) return {};
    if (amount) return { odd, answer: answerTo(odd, "amount", amount) };
    const { choices, ...question } = tellOddChange(odd, currency.name);
    const choice = await ask({
      ...question,
      dismiss,
      choices: choices.map((each, at) => ({
        ...each,
        look: at ? "quiet" : "primary",
      })),
    });
    return choice && { odd, choice, answer: answerTo(odd, choice) };
  };

  /** Resolves to `{ closesChangeId }`, or to `{}` when the drafts match nothing that is expected. */
  const askAboutMatch = async (drafts) => {
    const oneOff = newOneOff({ updates, drafts, today });
    const match =
      oneOff &&
      matchingChange([...movements.overdue, ...movements.coming], oneOff);
    if (!match) return {};
    const isIt = await ask(tellMatch(match));
    return isIt === undefined
      ? undefined
      : { closesChangeId: isIt ? match.id : undefined };
  };

  /**
   * Both questions. Resolves to what `putUpdate` takes beside the draft, or to `{ needsAmount }`.
   * The `amount`, once it is typed, answers the first.
   */
  const askAboutDraft = async (draft, amount) => {
    const reply = await askAboutOddChange(withDraft(updates, draft), {
      draftId: draft.id,
      amount,
    });
    if (reply?.choice === "amount") return { needsAmount: true };
    const closing =
      reply && (await askAboutMatch(withAnswer(draft, reply.answer)));
    return closing && { answer: reply.answer, ...closing };
  };

  return { askAboutOddChange, askAboutMatch, askAboutDraft };
};
