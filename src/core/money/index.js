export { cachedRateFor } from "./exchange";
