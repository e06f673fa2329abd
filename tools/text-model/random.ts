export interface Random {
  /** Returns a number from `min` up to but not including `max`. */
  getNumber(min: number, max: number): number;
  /** Returns an integer from `min` to `max`, both included. */
  getInteger(min: number, max: number): number;
  hasChance(probability: number): boolean;
  pickItem<Item>(items: ArrayLike<Item>): Item;
  shuffleItems<Item>(items: readonly Item[]): Item[];
}

/** A seeded generator: a Weyl sequence through the MurmurHash3 finalizer. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 0x2c1b3c6d);
  const getFraction = () => {
    state = (state + 0x9e3779b9) | 0;
    let hash = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
  };
  const getNumber = (min: number, max: number) =>
    min + (max - min) * getFraction();
  const getInteger = (min: number, max: number) =>
    Math.floor(getNumber(min, max + 1));
  return {
    getNumber,
    getInteger,
    hasChance: probability => getFraction() < probability,
    pickItem: items => items[getInteger(0, items.length - 1)],
    shuffleItems: items =>
      items
        .map(item => ({item, key: getFraction()}))
        .sort((first, second) => first.key - second.key)
        .map(({item}) => item),
  };
}
