import { ActivityIndicator } from "react-native";
import colors from "@assets/colors";
import Action from "@components/Action";
import Card from "@components/cards/Card";
import Notice from "@components/cards/Notice";
import Copy from "@components/Copy";
import Page from "@components/frames/Page";
import Scroll from "@components/frames/Scroll";
import Line from "@components/Line";
import Pair from "@components/Pair";
import routes from "@config/routes";
import { FREE_LIMITS } from "@core";
import { useLive } from "@hooks/useLive";
import { announce } from "@hooks/useSave";
import { useSubscription } from "@hooks/useSubscription";
import { selectIsPro, selectSubscriptionText } from "@redux/selectors";

const BENEFITS = [
  "Unlimited trips, side by side",
  "Burn order, with its reasons",
  "Transfer paths",
  `History beyond ${FREE_LIMITS.historyMonths} months`,
  `A log beyond ${FREE_LIMITS.verdicts} verdicts`,
  "A second opinion in plain English",
];

const Paywall = ({ navigation, route }) => {
  const next = route.params?.next;
  const isPro = useLive(selectIsPro);
  const status = useLive(selectSubscriptionText);

  const { offer, problem, isBusy, loadPlans, purchase, restore, manage } =
    useSubscription(() => {
      announce("Pro is on");
      // A slow purchase may end after the user has left.
      if (!navigation.isFocused()) return;
      if (!next) navigation.goBack();
      else if (next.name === routes.tabs)
        navigation.popTo(next.name, next.params);
      else navigation.replace(next.name, next.params);
    });

  const renderPlan = ({ id, title, priceText, trialEligible, trialDays }) => (
    <Card key={id}>
      <Copy look="title">{title}</Copy>
      <Copy>{priceText}</Copy>
      <Copy look="caption">
        {trialEligible
          ? `Starts with a ${trialDays}-day free trial`
          : "Free trial already used"}
      </Copy>
      <Action
        label="Choose"
        name={`Choose ${id}`}
        disabled={isBusy}
        onPress={() => purchase(id)}
      />
    </Card>
  );

  const footer = (isBusy || problem) && (
    <>
      {isBusy && (
        <ActivityIndicator
          aria-label="Waiting for billing"
          color={colors.ink}
        />
      )}
      {problem && <Notice tone="danger" role="alert" text={problem} />}
    </>
  );

  return (
    <Page title="Travel Points Pro" footer={footer}>
      <Scroll>
        <Notice
          title={status}
          text={BENEFITS.map((benefit) => `•  ${benefit}`).join("\n")}
        />
        {offer?.isSandbox && (
          <Copy look="label">
            Purchases in this build are a sandbox. You are charged nothing.
          </Copy>
        )}
        {offer && !isPro && <Pair>{offer.plans.map(renderPlan)}</Pair>}
        <Line>
          {!offer && !isBusy && (
            <Action look="small" label="Load the plans" onPress={loadPlans} />
          )}
          <Action
            look="small"
            label="Restore"
            disabled={isBusy}
            onPress={restore}
          />
          <Action
            look="small"
            label="Manage"
            disabled={isBusy}
            onPress={manage}
          />
        </Line>
        <Copy look="caption">
          The free plan prices one trip in full. Nothing is deleted when Pro
          ends.
        </Copy>
      </Scroll>
    </Page>
  );
};

export default Paywall;
