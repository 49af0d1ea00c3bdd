import { createElement } from "react";
import App from "../App";
import { launch } from "./launch";

launch((store) => createElement(App, { store }));
