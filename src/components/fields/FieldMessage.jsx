import { memo } from "react";
import { useAnnouncement } from "@utils/useAnnouncement";
import StyledText from "../StyledText";

/** The error and the hint under the field of this `label`. */
const FieldMessage = ({ label, error, hint }) => {
  useAnnouncement(error && `${label}: ${error}`);

  return (
    <>
      {error ? (
        <StyledText look="tag" role="alert" color="danger">
          {error}
        </StyledText>
      ) : null}
      {hint ? <StyledText look="caption">{hint}</StyledText> : null}
    </>
  );
};

export default memo(FieldMessage);
