import StatTile from "@components/cards/StatTile";
import StyledText from "@components/StyledText";
import SideBySide from "@components/SideBySide";
import Section from "@components/Section";
import TouchTarget from "@components/TouchTarget";
import { tellCash } from "@core";

const CashSection = ({ plan, onOpenRow }) => {
  const cash = tellCash(plan);
  return (
    <Section title="Points against cash">
      <SideBySide>
        {cash.figures.map(({ rowId, ...figure }) => (
          <StatTile key={rowId} {...figure} onPress={() => onOpenRow(rowId)} />
        ))}
      </SideBySide>
      <TouchTarget onPress={() => onOpenRow(cash.rowId)}>
        <StyledText look="muted">
          <StyledText look="label">{`${cash.label}. `}</StyledText>
          {cash.text}
        </StyledText>
      </TouchTarget>
    </Section>
  );
};

export default CashSection;
