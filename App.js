import { createElement, useState } from "react";
import { Provider } from "react-redux";
import { connectServices } from "@api/services";
import AppRoot from "@navigation/AppRoot";
import { makeStore } from "@redux/store";

const App = () => {
  const [store] = useState(() => makeStore(connectServices()));
  return createElement(Provider, { store }, createElement(AppRoot));
};

export default App;
