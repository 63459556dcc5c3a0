/** The value that `share` of the others lie below. */
export const quantile = (values: ArrayLike<number>, share: number): number =>
  new Float64Array(values).sort()[Math.floor((values.length - 1) * share + 0.5)];

export const median = (values: ArrayLike<number>): number => quantile(values, 0.5);
