import type { DrillUnit, Language, PlateResult } from '../../src/domain/records';

type Bilingual = Record<Language, string>;

export const DRILLS: { name: Bilingual; unit: DrillUnit; usual: number }[] = [
    { name: { en: 'Tee work', ja: '置きティー' }, unit: 'balls', usual: 50 },
    { name: { en: 'Soft toss', ja: 'ティーバッティング' }, unit: 'balls', usual: 40 },
    { name: { en: 'Stretching', ja: 'ストレッチ' }, unit: 'minutes', usual: 10 },
    { name: { en: 'Batting cage', ja: 'マシン打撃' }, unit: 'balls', usual: 60 },
    { name: { en: 'Bunting', ja: 'バント練習' }, unit: 'balls', usual: 20 },
    { name: { en: 'Playing catch', ja: 'キャッチボール' }, unit: 'minutes', usual: 15 },
    { name: { en: 'Sprints', ja: 'ダッシュ' }, unit: 'reps', usual: 10 },
];

/** `drills` are positions in DRILLS. */
export const SETS: { name: Bilingual; swings?: number; drills: number[] }[] = [
    { name: { en: 'Weeknight routine', ja: '平日の夜練' }, swings: 100, drills: [0, 1, 2] },
    { name: { en: 'Cage day', ja: '打ち込みの日' }, drills: [3, 4] },
    { name: { en: 'Before a game', ja: '試合前' }, swings: 40, drills: [5, 6] },
];

export const NOTES: Bilingual[] = [
    { en: 'Stayed back on the curve', ja: 'カーブを引きつけて打てた' },
    { en: 'Timing felt late early on, better by the end', ja: '最初は振り遅れたが、後半は合ってきた' },
    { en: 'Hands were sore, so I kept it short', ja: 'マメが痛むので短めにした' },
    { en: 'Cold night. Good contact off the tee', ja: '寒い夜。置きティーは芯に当たった' },
    { en: 'Worked on the low outside pitch', ja: '外角低めを重点的に振った' },
    { en: 'Legs were heavy after running', ja: '走り込みのあとで足が重かった' },
];

export const WENT_WELL: Bilingual[] = [
    { en: 'Drove the outside pitch the other way.', ja: '外角を逆方向に強く打てた。' },
    { en: 'Kept my head still through contact.', ja: 'インパクトまで頭が動かなかった。' },
];

export const NOTICED: Bilingual[] = [
    { en: 'I open up when I get tired.', ja: '疲れてくると体が早く開く。' },
    { en: 'My stride gets long on fast pitches.', ja: '速い球だとステップが大きくなる。' },
];

export const FOCUSES: Bilingual[] = [
    { en: 'Keep the front shoulder closed', ja: '前の肩を開かない' },
    { en: 'Short path to the ball', ja: '最短距離でバットを出す' },
    { en: 'Load earlier', ja: '始動を早くする' },
];

export const OPPONENTS: Bilingual[] = [
    { en: 'Harbor Gulls', ja: '港ガルズ' },
    { en: 'North Ridge', ja: '北山クラブ' },
    { en: 'East Valley', ja: '東谷ボーイズ' },
    { en: 'Riverside Foxes', ja: '川辺フォックス' },
    { en: 'Lakeview', ja: '湖畔シニア' },
];

/** Out of 100 plate appearances. */
export const RESULT_ODDS: Record<PlateResult, number> = {
    single: 19,
    double: 6,
    triple: 1,
    homeRun: 2,
    walk: 9,
    hitByPitch: 2,
    strikeout: 16,
    groundout: 21,
    flyout: 17,
    sacrifice: 3,
    reachedOnError: 3,
    other: 1,
};
