export const DISCLAIMER =
  "This is an educational planning tool, not financial advice. It recommends no financial product, opens no account, moves no money and has no affiliation with any programme. Every value, drift and inflation figure is an estimate that you can edit. It collects no data.";

export const CONFIRM_WITH_PROGRAMME =
  "These are estimates. Confirm the award price and availability with the programme before you book.";
