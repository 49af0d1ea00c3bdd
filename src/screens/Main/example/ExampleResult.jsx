import { useCallback } from "react";
import Button from "@components/Button";
import Notice from "@components/cards/Notice";
import Page from "@components/frames/Page";
import PageScroll from "@components/frames/PageScroll";
import routes from "@config/routes";
import { tellResult } from "@core";
import ChartSection from "../result/ChartSection";
import Headline from "../result/Headline";
import { useExample } from "./useExample";

const ExampleResult = ({ navigation }) => {
  const { story, plan } = useExample();
  const open = useCallback(
    ({ rowId, month } = {}) =>
      navigation.navigate(routes.exampleWorkings, { rowId, month }),
    [navigation],
  );
  const openMonth = useCallback((month) => open({ month }), [open]);

  return (
    <Page
      title="A worked example"
      footer={
        <Button
          label="Add my own points"
          onPress={() => navigation.replace(routes.currencyEdit)}
        />
      }
    >
      <PageScroll>
        <Notice
          tone="plain"
          text={`Made-up figures, and nothing is saved. ${story}`}
        />
        <Headline plan={plan} lead={tellResult(plan).lead} onOpen={open} />
        <ChartSection
          plan={plan}
          onOpenMonth={openMonth}
          onOpenWorkings={() => open()}
        />
      </PageScroll>
    </Page>
  );
};

export default ExampleResult;
