import { defineStrings } from '../defineStrings';

export const compare = defineStrings(
    {
        locked: {
            title: 'Compare periods',
            message:
                'Put any two weeks, months, years or date ranges side by side: swings, goals, drills, games and AVG, with the change in each.',
        },
        side: { subject: 'Period A', baseline: 'Period B' },
        letter: { subject: 'A', baseline: 'B' },
        chart: 'Running total of swings',
        dayNumber: 'Day {{day, number}}',
        change: 'A vs B',
        practice: 'Practice',
        wins: 'Wins',
        unequal: 'A has {{subject}} and B has {{baseline}}, so swings per practice day compare more fairly than the totals.',
        oneEmpty: '{{side}} has no records.',
        empty: {
            title: 'Nothing to compare yet',
            message: 'Neither period has a record. Choose other periods, or log some practice.',
        },
    },
    {
        locked: {
            title: '期間比較',
            message: '週・月・年や好きな期間を2つ並べて、素振り、目標達成、練習種目、試合、打率の変化を確かめられます。',
        },
        side: { subject: '期間A', baseline: '期間B' },
        letter: { subject: 'A', baseline: 'B' },
        chart: '素振りの累計の推移',
        dayNumber: '{{day, number}}日目',
        change: 'Bとの差',
        practice: '練習',
        wins: '勝利数',
        unequal: 'Aは{{subject}}、Bは{{baseline}}です。長さが違うため、合計よりも練習1日あたりの回数が参考になります。',
        oneEmpty: '{{side}}には記録がありません。',
        empty: {
            title: '比べる記録がありません',
            message: 'どちらの期間にも記録がありません。別の期間を選ぶか、練習を記録しましょう。',
        },
    }
);
