/** Undefined for no text, or text that is not JSON, which every schema then refuses. */
export function jsonIn(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

// JSON would turn the NaN of an emptied number field into null.
const textOf = (value: unknown) =>
  JSON.stringify(value ?? null, (_, each) => (Number.isNaN(each) ? 'NaN' : each));

/** A field that was never set is the same as one that is null. */
export const isSameValue = (a: unknown, b: unknown): boolean => a === b || textOf(a) === textOf(b);
