import { StyleSheet } from "react-native";
import { sized } from "@assets/theme";
import Copy from "@components/Copy";
import Scroll from "@components/frames/Scroll";
import { secondOpinion } from "@core";
import PlanGate from "../parts/PlanGate";
import ProPage from "./ProPage";

const SecondOpinion = ({ route }) => (
  <PlanGate tripId={route.params.tripId}>
    {(plan) => (
      <ProPage title="Second Opinion">
        <Scroll>
          {secondOpinion(plan).map((paragraph) => (
            <Copy key={paragraph} style={styles.paragraph}>
              {paragraph}
            </Copy>
          ))}
        </Scroll>
      </ProPage>
    )}
  </PlanGate>
);

export default SecondOpinion;

const styles = StyleSheet.create({ paragraph: sized(16) });
