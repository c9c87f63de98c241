/** Caches `compute(key)`. The cache is emptied when it reaches `maxSize` entries. */
export function memoize(compute, maxSize = 10_000) {
  const cache = new Map();
  return (key) => {
    if (!cache.has(key)) {
      if (cache.size >= maxSize) {
        cache.clear();
      }
      cache.set(key, compute(key));
    }
    return cache.get(key);
  };
}
