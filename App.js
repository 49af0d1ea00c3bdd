import { createElement, useState } from "react";
import { Provider } from "react-redux";
import { connectServices } from "@api/services";
import AppRoot from "@navigation/AppRoot";
import { makeStore } from "@redux/store";

// The browser brings a store that has already read its records.
const App = (props) => {
  const [store] = useState(() => props.store ?? makeStore(connectServices()));
  return createElement(Provider, { store }, createElement(AppRoot));
};

export default App;
