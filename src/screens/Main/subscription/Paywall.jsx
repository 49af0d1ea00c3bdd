import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useColors } from "@assets/theme";
import Button from "@components/Button";
import Card from "@components/cards/Card";
import Notice from "@components/cards/Notice";
import StyledText from "@components/StyledText";
import Page from "@components/frames/Page";
import PageScroll from "@components/frames/PageScroll";
import WrappingRow from "@components/WrappingRow";
import SideBySide from "@components/SideBySide";
import routes from "@config/routes";
import { FREE_LIMITS } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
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

const renderBenefit = (benefit) => (
  <View key={benefit} style={styles.benefit}>
    <StyledText aria-hidden>•</StyledText>
    <StyledText style={styles.benefitText}>{benefit}</StyledText>
  </View>
);

const Paywall = ({ navigation, route }) => {
  const colors = useColors();
  const next = route.params?.next;
  const isPro = useFocusedSelector(selectIsPro);
  const status = useFocusedSelector(selectSubscriptionText);

  const {
    offer,
    message,
    isBusy,
    loadPlans,
    purchase,
    restore,
    manage,
    openLink,
  } = useSubscription(() => {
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
      <StyledText look="title">{title}</StyledText>
      <StyledText>{priceText}</StyledText>
      <StyledText look="caption">
        {trialEligible
          ? `Starts with a ${trialDays}-day free trial`
          : "Free trial already used"}
      </StyledText>
      <Button
        label="Choose"
        name={`Choose ${id}`}
        disabled={isBusy}
        onPress={() => purchase(id)}
      />
    </Card>
  );

  const footer = (isBusy || message) && (
    <>
      {isBusy && (
        <ActivityIndicator
          aria-label="Waiting for billing"
          color={colors.text}
        />
      )}
      {message && (
        <Notice
          tone={message.isProblem ? "danger" : "info"}
          role={message.isProblem ? "alert" : "status"}
          text={message.text}
        />
      )}
    </>
  );

  return (
    <Page title="Travel Points Pro" footer={footer}>
      <PageScroll>
        <StyledText>{status}</StyledText>
        <Notice title="What Pro adds">{BENEFITS.map(renderBenefit)}</Notice>
        {offer?.terms.notice && (
          <StyledText look="label">{offer.terms.notice}</StyledText>
        )}
        {offer && !isPro && (
          <SideBySide>{offer.plans.map(renderPlan)}</SideBySide>
        )}
        {offer && <StyledText look="caption">{offer.terms.renewal}</StyledText>}
        <WrappingRow>
          {!offer && !isBusy && (
            <Button look="small" label="Load the plans" onPress={loadPlans} />
          )}
          <Button
            look="small"
            label="Restore"
            disabled={isBusy}
            onPress={restore}
          />
          <Button
            look="small"
            label="Manage"
            disabled={isBusy}
            onPress={manage}
          />
          {offer?.terms.links.map(({ label, url }) => (
            <Button
              key={url}
              look="small"
              label={label}
              onPress={() => openLink(url)}
            />
          ))}
        </WrappingRow>
        <StyledText look="caption">
          The free plan prices one trip in full. Nothing is deleted when Pro
          ends.
        </StyledText>
      </PageScroll>
    </Page>
  );
};

export default Paywall;

const styles = StyleSheet.create({
  benefit: { flexDirection: "row", gap: 8 },
  benefitText: { flex: 1 },
});
