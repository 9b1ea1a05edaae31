import ScreenFrame from "./ScreenFrame";
import ScrollContent from "./ScrollContent";

/** A header above scrolling content. */
const Screen = ({ children, ...headerProps }) => (
  <ScreenFrame {...headerProps}>
    <ScrollContent>{children}</ScrollContent>
  </ScreenFrame>
);

export default Screen;
