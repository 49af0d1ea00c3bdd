export { dropLink, putLink } from "./linkEdits";
export { linkForm } from "./linkForm";
export { pointsToTransfer } from "./linkTerms";
export { tellPaths, transferPaths } from "./paths";
export { tellLink } from "./ratio";
export { linksInto, suggestLinks } from "./suggestion";
