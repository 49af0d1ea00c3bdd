import { ratioSides as sidesOf } from "./ratio";

export const ratioSides = (ratio) => sidesOf({ ratio });
