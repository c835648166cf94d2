/** Returns the list stored under `key`, computing it on first use. Callers must not modify it. */
export type RuleCache = (key: string, computeList: () => number[]) => number[];

const MAX_CACHED_VALUE_COUNT = 500_000;

/** The series of one feed mostly repeat on the same few patterns, and share their iteration. */
export function createRuleCache(): RuleCache {
  const listsByKey = new Map<string, number[]>();
  let valueCount = 0;

  return function getList(key, computeList) {
    const cachedList = listsByKey.get(key);
    if (cachedList) return cachedList;

    if (valueCount > MAX_CACHED_VALUE_COUNT) {
      listsByKey.clear();
      valueCount = 0;
    }
    const list = computeList();
    listsByKey.set(key, list);
    valueCount += list.length + 1;
    return list;
  };
}
