import { useRef } from "react";
import { TextInput } from "react-native";

/**
 * Selects its text in the task after a focus, or at the first key if that comes sooner.
 * The library's own selecting would then take that key in, and the next would erase it.
 */
const PlainInput = ({ selectTextOnFocus, onFocus, ...props }) => {
  const unselected = useRef(null);
  const select = () => {
    if (unselected.current === document.activeElement)
      unselected.current.select();
    unselected.current = null;
  };

  const handleFocus = (event) => {
    onFocus(event);
    if (!selectTextOnFocus) return;
    unselected.current = event.target;
    setTimeout(select);
  };

  return <TextInput {...props} onFocus={handleFocus} onKeyPress={select} />;
};

export default PlainInput;
