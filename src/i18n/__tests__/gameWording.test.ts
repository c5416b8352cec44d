import { spokenAverage, spokenResult } from '../gameWording';
import { wordingFor } from '../wording';

test.each([
    ['ja', 1, 3, '3割3分3厘'],
    ['ja', 61, 200, '3割5厘'],
    ['ja', 2, 2, '10割'],
    ['ja', 0, 2, '0割'],
    ['ja', 0, 0, '打数なし'],
    ['en', 1, 3, '.333'],
])('in %s, %i for %i is spoken as %s', (language, hits, atBats, spoken) => {
    expect(spokenAverage(wordingFor(language), { hits, atBats })).toBe(spoken);
});

test('a walk and a hit by pitch sound different in Japanese', () => {
    const spoken = ['walk', 'hitByPitch', 'single'].map((result) => spokenResult(wordingFor('ja'), result));
    expect(spoken).toEqual(['フォアボール', 'デッドボール', '単打']);
});
