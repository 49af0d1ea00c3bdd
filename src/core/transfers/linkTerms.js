import {
  cutNoise,
  roundDown,
  roundUp,
  worthInDollars,
} from "../numbers/rounding";
import { leastThat } from "../numbers/search";

/** A link with the bonus that applies on `day`. The rest of this file takes a link's bonus as given. */
export const linkOn = (link, day) =>
  link.bonusUntil < day ? { ...link, bonusPct: 0 } : link;

const pointsPerPoint = ({ ratio, bonusPct }) => ratio * (1 + bonusPct / 100);

export const hasExtra = ({ extraPoints, extraEvery }) =>
  Boolean(extraPoints && extraEvery);

export const extrasEarned = (link, sent) =>
  hasExtra(link) ? Math.floor(sent / link.extraEvery) : 0;

export const pointsReceived = (link, sent) =>
  roundDown(sent * pointsPerPoint(link)) +
  extrasEarned(link, sent) * (link.extraPoints ?? 0);

export const mostSendable = (link, held) =>
  held - (held % (link.blockPoints ?? 1));

/** The fewest points, in whole blocks, that bring `needed`. */
export const pointsToTransfer = (needed, link) => {
  const block = link.blockPoints ?? 1;
  const enough = roundUp(needed / pointsPerPoint(link) / block) + 1;
  return (
    block *
    leastThat(
      (blocks) => pointsReceived(link, blocks * block) >= needed,
      enough,
    )
  );
};

/** Points received for each one sent, with any extra spread evenly. */
export const averageYield = (link) =>
  pointsPerPoint(link) +
  (hasExtra(link) ? link.extraPoints / link.extraEvery : 0);

export const centsPerPointReceived = (link, sourceCents) =>
  cutNoise((sourceCents + (link.feeCents ?? 0)) / averageYield(link));

export const uncappedFeeUsd = (link, sent) =>
  worthInDollars(sent, link.feeCents ?? 0);

export const feeUsdFor = (link, sent) =>
  Math.min(uncappedFeeUsd(link, sent), link.feeCapUsd ?? Infinity);
