/** Derives something from an immutable object at first use, and keeps it as long as the object. */
export function oncePer<Source extends object, Derived>(
  derive: (source: Source) => Derived,
): (source: Source) => Derived {
  const kept = new WeakMap<Source, Derived>();
  return (source) => {
    const derived = kept.get(source) ?? derive(source);
    kept.set(source, derived);
    return derived;
  };
}
