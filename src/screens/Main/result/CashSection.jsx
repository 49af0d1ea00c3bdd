import Figure from "@components/cards/Figure";
import Copy from "@components/Copy";
import Pair from "@components/Pair";
import Section from "@components/Section";
import Tap from "@components/Tap";
import { tellCash } from "@core";

const CashSection = ({ plan, onOpenRow }) => {
  const cash = tellCash(plan);
  return (
    <Section title="Points against cash">
      <Pair>
        {cash.figures.map(({ rowId, ...figure }) => (
          <Figure key={rowId} {...figure} onPress={() => onOpenRow(rowId)} />
        ))}
      </Pair>
      <Tap onPress={() => onOpenRow(cash.rowId)}>
        <Copy look="muted">
          <Copy look="label">{`${cash.label}. `}</Copy>
          {cash.text}
        </Copy>
      </Tap>
    </Section>
  );
};

export default CashSection;
