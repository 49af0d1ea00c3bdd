import uuid from "react-native-uuid";

// Half a UUID: whole ones would push 10,000 updates past the size limit of a document.
export const newId = () => uuid.v4().replace(/-/g, "").slice(0, 16);
