import { StyleSheet } from "react-native";
import { sized } from "@assets/theme";
import StyledText from "@components/StyledText";
import PageScroll from "@components/frames/PageScroll";
import Section from "@components/Section";
import { secondOpinion } from "@core";
import PlanGate from "./PlanGate";
import ProPage from "../subscription/ProPage";

const SecondOpinion = ({ route }) => (
  <PlanGate tripId={route.params.tripId}>
    {(plan) => (
      <ProPage title="Second Opinion">
        <PageScroll>
          {secondOpinion(plan).map(({ title, text }) => (
            <Section key={title} title={title}>
              <StyledText style={styles.paragraph}>{text}</StyledText>
            </Section>
          ))}
        </PageScroll>
      </ProPage>
    )}
  </PlanGate>
);

export default SecondOpinion;

const styles = StyleSheet.create({ paragraph: sized(16) });
