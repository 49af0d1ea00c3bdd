import { useNavigation } from "@react-navigation/native";
import { badgeTones } from "@assets/theme";
import Button from "@components/Button";
import Notice from "@components/cards/Notice";
import Page from "@components/frames/Page";
import PageScroll from "@components/frames/PageScroll";
import Section from "@components/Section";
import ShowMoreList from "@components/ShowMoreList";
import StyledText from "@components/StyledText";
import routes from "@config/routes";
import { countOf, expiriesToActOn } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectPlanInput } from "@redux/selectors";
import TripMove from "./TripMove";

/** `before` is what plans were made from until `count` balances were saved. */
const WhatMovedPage = ({ before, count, holdings }) => {
  const navigation = useNavigation();
  const after = useFocusedSelector(selectPlanInput);
  const { trips } = after.records;
  const expiries = expiriesToActOn(holdings);

  const renderExpiry = ({ currency, badge, text }) => (
    <Notice
      key={currency.id}
      tone={badgeTones[badge]}
      title={currency.name}
      text={text}
      onPress={() =>
        navigation.navigate(routes.currencyDetail, { currencyId: currency.id })
      }
    />
  );

  const renderTrip = (trip) => (
    <TripMove key={trip.id} trip={trip} before={before} after={after} />
  );

  return (
    <Page
      title="What moved"
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <PageScroll>
        <StyledText look="lead">
          {count
            ? `${countOf(count, "balance")} saved.`
            : "Those balances were already up to date."}
        </StyledText>
        {trips.length > 0 && (
          <Section title="Your trips">
            <StyledText look="caption">
              “Was” is what your old balances would give today.
            </StyledText>
            <ShowMoreList
              items={trips}
              count={6}
              noun="trips"
              renderItem={renderTrip}
            />
          </Section>
        )}
        {expiries.length > 0 && (
          <Section title="Needs action">
            <ShowMoreList
              items={expiries}
              count={6}
              noun="expiries"
              renderItem={renderExpiry}
            />
          </Section>
        )}
      </PageScroll>
    </Page>
  );
};

export default WhatMovedPage;
