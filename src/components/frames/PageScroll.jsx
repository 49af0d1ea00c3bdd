import KeyboardScroll from "./KeyboardScroll";
import { pageContent } from "./pageContent";

const PageScroll = (props) => (
  <KeyboardScroll
    contentContainerStyle={pageContent}
    keyboardShouldPersistTaps="handled"
    {...props}
  />
);

export default PageScroll;
