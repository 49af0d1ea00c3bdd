export { dropLink, putLink } from "./linkEdits";
export { linkForm } from "./linkForm";
export {
  pointsToTransfer,
  priceTransfer,
  tellLink,
  transferPaths,
} from "./transfers";
