import type { Mood } from '../../domain/records';
import { defineStrings } from '../defineStrings';

// i18next's key types skip numeric keys.
type MoodNames = Record<`${Mood}`, string>;

/** Scoring and journal terms that several screens and the report share. */
export const baseball = defineStrings(
    {
        gameType: { official: 'Official', practice: 'Practice' },
        outcome: { W: 'Win', L: 'Loss', T: 'Tie' },
        outcomeShort: { W: 'W', L: 'L', T: 'T' },
        winLossTie: '{{W}}-{{L}}-{{T}}',
        hitsForAtBats: '{{hits}} for {{atBats}}',
        noOpponent: 'Unnamed opponent',
        stat: { games: 'Games', winLossTie: 'W-L-T', average: 'AVG', hits: 'Hits', atBats: 'AB', plateAppearances: 'PA' },
        result: {
            single: 'Single',
            double: 'Double',
            triple: 'Triple',
            homeRun: 'Home run',
            walk: 'Walk',
            hitByPitch: 'Hit by pitch',
            strikeout: 'Strikeout',
            groundout: 'Groundout',
            flyout: 'Flyout',
            sacrifice: 'Sacrifice',
            reachedOnError: 'Reached on error',
            other: 'Other',
        },
        journalField: {
            note: 'Short note',
            wentWell: 'What went well',
            noticed: 'What I noticed',
            nextFocus: 'Next focus',
            mood: 'How I felt',
        },
        mood: { 1: 'Rough', 2: 'A bit off', 3: 'Okay', 4: 'Good', 5: 'Great' } as MoodNames,
    },
    {
        gameType: { official: '公式戦', practice: '練習試合' },
        outcome: { W: '勝ち', L: '負け', T: '引き分け' },
        outcomeShort: { W: '勝', L: '敗', T: '分' },
        winLossTie: '{{W}}勝{{L}}敗{{T}}分',
        hitsForAtBats: '{{atBats}}打数{{hits}}安打',
        noOpponent: '対戦相手の記入なし',
        stat: { games: '試合数', winLossTie: '勝敗', average: '打率', hits: '安打', atBats: '打数', plateAppearances: '打席' },
        result: {
            single: '単打',
            double: '二塁打',
            triple: '三塁打',
            homeRun: '本塁打',
            walk: '四球',
            hitByPitch: '死球',
            strikeout: '三振',
            groundout: 'ゴロアウト',
            flyout: 'フライアウト',
            sacrifice: '犠打・犠飛',
            reachedOnError: '失策で出塁',
            other: 'その他',
        },
        journalField: {
            note: 'ひとこと',
            wentWell: 'よかったこと',
            noticed: '気づいたこと',
            nextFocus: '次に意識すること',
            mood: '調子',
        },
        mood: { 1: '不調', 2: 'いまひとつ', 3: 'ふつう', 4: '好調', 5: '絶好調' } as MoodNames,
    }
);
