export type Leveller = ReturnType<typeof createLeveller>;

/** Keeps one speaker's samples within full scale. */
export const createLeveller =
  () =>
  (samples: Float32Array): Float32Array =>
    samples.map((sample) => Math.max(-1, Math.min(1, sample)));
