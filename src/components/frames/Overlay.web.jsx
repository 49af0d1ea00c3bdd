import { Modal } from "react-native";

const Overlay = ({ label, onDismiss, children }) => (
  <Modal transparent aria-label={label} onRequestClose={onDismiss}>
    {children}
  </Modal>
);

export default Overlay;
