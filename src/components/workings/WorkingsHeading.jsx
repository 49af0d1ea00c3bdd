import { memo } from "react";
import Section from "../Section";

const WorkingsHeading = ({ title }) => <Section title={title} />;

export default memo(WorkingsHeading);
