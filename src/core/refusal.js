/** An expected "no". Its message is written for the user; `code` lets a caller offer a way on. */
export const refusal = (message, code = "refused") =>
  Object.assign(new Error(message), { code });
