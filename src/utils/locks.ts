export type WithLock = <T>(name: string, mode: 'shared' | 'exclusive', work: () => Promise<T>) => Promise<T>;

interface Claim {
  name: string;
  exclusive: boolean;
  released: Promise<unknown>;
}

/** What the Web Locks API gives a browser, within one process: locks are granted in the order asked for. */
export function createLocks(): WithLock {
  const claims = new Set<Claim>();
  return (name, mode, work) => {
    const exclusive = mode === 'exclusive';
    const inTheWay = [...claims].filter((claim) => claim.name === name && (exclusive || claim.exclusive));
    const result = Promise.all(inTheWay.map((claim) => claim.released)).then(() => work());
    const release = (): unknown => claims.delete(claim);
    const claim = { name, exclusive, released: result.then(release, release) };
    claims.add(claim);
    return result;
  };
}
