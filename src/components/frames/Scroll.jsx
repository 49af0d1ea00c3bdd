import KeyboardScroll from "./KeyboardScroll";
import { pageContent } from "./pageContent";

const Scroll = (props) => (
  <KeyboardScroll
    contentContainerStyle={pageContent}
    keyboardShouldPersistTaps="handled"
    {...props}
  />
);

export default Scroll;
