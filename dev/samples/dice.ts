import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Dice {
    between(min: number, max: number): number;
    chance(probability: number): boolean;
    pick<Item>(items: readonly Item[]): Item;
    /** As long as a UUID, so that a sample weighs what a real log does. */
    id(): string;
}

export function createDice(seed: number): Dice {
    const generator = xoroshiro128plus(seed);
    const between = (min: number, max: number): number => uniformInt(generator, min, max);
    let ids = 0;
    return {
        between,
        chance: (probability) => between(0, 999) < probability * 1000,
        pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item,
        id: () => `00000000-0000-4000-8000-${String(++ids).padStart(12, '0')}`,
    };
}
