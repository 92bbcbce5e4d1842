export type Random = () => number;

/** This is Park and Miller's generator. It gives the same numbers for the same seed, which must be above 0. */
export function seededRandom(seed: number): Random {
  return () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
}
