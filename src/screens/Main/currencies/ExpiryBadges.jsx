import { badgeTones } from "@assets/theme";
import Pill from "@components/cards/Pill";

const ExpiryBadges = ({ badges, look }) =>
  badges.map(({ badge, text }) => (
    <Pill key={text} look={look} text={text} tone={badgeTones[badge]} />
  ));

export default ExpiryBadges;
