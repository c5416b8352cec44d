import { defineStrings } from '../defineStrings';

export const journal = defineStrings(
    {
        title: 'Journal',
        write: 'Write journal',
        andGames: 'Journal and games',
        saved: 'Journal saved',
        prompt: {
            note: 'One line is enough. You can add more later.',
            wentWell: 'What do you want to keep doing?',
            noticed: 'What felt different, and why?',
            nextFocus: 'One thing to try next time',
        },
        remindNext: 'Remind next session',
        remindNextHint: 'Shows the focus on Today through your next practice day.',
        nextSession: 'Next session: {{focus}}',
        focus: {
            from: 'Focus from {{date}}',
            tickOff: 'Mark done: {{focus}}',
            tickedOff: 'Focus marked done',
            showEarlier: 'Show {{number, number}} more',
            showFewer: 'Show fewer',
        },
    },
    {
        title: '野球ノート',
        write: 'ノートを書く',
        andGames: 'ノートと試合',
        saved: 'ノートを保存しました',
        prompt: {
            note: 'ひとことだけでも保存できます。\n続きはあとから書けます。',
            wentWell: 'これからも続けたいことは？',
            noticed: 'いつもと違ったことは？',
            nextFocus: '次に試したいことをひとつ',
        },
        remindNext: '次の練習で表示する',
        remindNextHint: '次に練習する日まで、\n「今日」に表示します。',
        nextSession: '次の練習：{{focus}}',
        focus: {
            from: '{{date}}からの課題',
            tickOff: '確認済みにする：{{focus}}',
            tickedOff: '課題を確認済みにしました',
            showEarlier: 'ほか{{number, number}}件を表示',
            showFewer: '閉じる',
        },
    }
);
