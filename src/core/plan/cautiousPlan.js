/** The plan whose lines and deadlines a result shows: see `earningNothing` in solvePlan.js. */
export const cautiousPlan = (plan) => plan.earningNothing ?? plan;
