/**
 * Remembers one result for each record or table, which never change in place. The result is worked out again when
 * any of `inputs` is another than last time.
 */
export function createCache<Result>() {
  const known = new WeakMap<object, { inputs: unknown[]; result: Result }>();
  return (subject: object, inputs: unknown[], workOut: () => Result): Result => {
    const last = known.get(subject);
    if (last?.inputs.length === inputs.length && last.inputs.every((input, at) => input === inputs[at]))
      return last.result;
    const result = workOut();
    known.set(subject, { inputs, result });
    return result;
  };
}
