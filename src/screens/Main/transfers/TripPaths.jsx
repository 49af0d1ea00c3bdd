import { memo } from "react";
import Card from "@components/cards/Card";
import Notice from "@components/cards/Notice";
import Foldout from "@components/Foldout";
import Section from "@components/Section";
import ShowMoreList from "@components/ShowMoreList";
import StyledText from "@components/StyledText";
import SumRow from "@components/workings/SumRow";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectPathsOfTrip } from "@redux/selectors";
import CountLinkToggle from "../household/CountLinkToggle";
import LinkHeading from "./LinkHeading";

const renderRows = (title, rows) => (
  <>
    <StyledText look="title">{title}</StyledText>
    {rows.map(({ id, ...row }) => (
      <SumRow key={id} {...row} />
    ))}
  </>
);

/** One trip through each link into its currency, cheapest first. */
const TripPaths = ({ trip }) => {
  const told = useFocusedSelector(selectPathsOfTrip, trip.id);
  if (!told) return null;

  const renderPath = ({ link, topUp, whole }) => (
    <Card key={link.id}>
      <LinkHeading link={link} />
      {topUp && (
        <Notice tone={topUp.isCovered ? "good" : "warning"} text={topUp.text} />
      )}
      <StyledText look="muted">{whole.text}</StyledText>
      <CountLinkToggle
        tripId={trip.id}
        linkId={link.id}
        label={`Count it for ${trip.name}`}
      />
      <Foldout title="How this was worked out">
        {topUp && renderRows("The top-up", topUp.rows)}
        {renderRows("The whole price", whole.rows)}
      </Foldout>
    </Card>
  );

  return (
    <Section title={trip.name}>
      <StyledText>{told.held}</StyledText>
      {told.caveat && <StyledText look="muted">{told.caveat}</StyledText>}
      <ShowMoreList
        items={told.paths}
        count={4}
        noun="paths"
        renderItem={renderPath}
      />
    </Section>
  );
};

export default memo(TripPaths);
