import Decimal from "decimal.js";

export const Exact = Decimal.clone({ precision: 40 });

const OPERATIONS = [
  { "+": "plus", "−": "minus" },
  { "×": "times", "÷": "dividedBy" },
  { "^": "pow" },
];

/** Redoes printed arithmetic in exact decimals, and throws on any character that a calculator lacks. */
export const calculate = (printed) => {
  if (/[^\d,. +−×÷^()%$¢]/.test(printed))
    throw new Error(`Not arithmetic: ${printed}`);
  const tokens = printed.replace(/[$¢,]/g, "").match(/[\d.]+%?|\S/g);

  const operand = () => {
    const token = tokens.shift();
    if (token === "−") return operand().negated();
    if (token !== "(")
      return token.endsWith("%")
        ? new Exact(token.slice(0, -1)).dividedBy(100)
        : new Exact(token);
    const inner = expression(0);
    tokens.shift();
    return inner;
  };

  const expression = (level) => {
    if (level === OPERATIONS.length) return operand();
    let value = expression(level + 1);
    while (OPERATIONS[level][tokens[0]])
      value = value[OPERATIONS[level][tokens.shift()]](expression(level + 1));
    return value;
  };

  const value = expression(0);
  if (tokens.length) throw new Error(`Left over in ${printed}`);
  return value;
};

/** The rows whose arithmetic misses their printed result by more than one in its last digit. */
export const rowsThatMiss = (rows) =>
  rows.filter(({ arithmetic, result }) => {
    if (!arithmetic) return false;
    const decimals = /\.(\d+)/.exec(result)?.[1].length ?? 0;
    return calculate(arithmetic)
      .minus(calculate(result))
      .abs()
      .greaterThan(`1e-${decimals}`);
  });
