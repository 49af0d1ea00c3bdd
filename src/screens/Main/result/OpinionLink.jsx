import MenuRow from "@components/MenuRow";
import routes from "@config/routes";
import { useProLink } from "../subscription/useProLink";

const OpinionLink = ({ tripId }) => {
  const { open, Lock } = useProLink();
  return (
    <MenuRow
      label="Second Opinion"
      detail="This result in plain English"
      Icon={Lock}
      onPress={() => open(routes.secondOpinion, { tripId })}
    />
  );
};

export default OpinionLink;
