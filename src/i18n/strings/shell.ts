import { defineStrings } from '../defineStrings';

export const shell = defineStrings(
    {
        saveFailed: 'Could not save',
        saveFailedDetail: 'The last change was not kept. Free up some storage and try again.',
        restCleared: 'Rest day cleared, since you practiced',
        milestone: '{{threshold}} swings reached',
        notFound: { title: 'Page not found', message: 'This link leads nowhere in Hitofuri.', action: 'Go to Today' },
        crash: { title: 'Something went wrong', message: 'Your saved records are safe.', recover: 'If it keeps happening' },
        elsewhere: { title: 'Your log is open in another tab', message: 'Keep using that tab, or close it to carry on here.' },
        damaged: {
            title: 'Your log could not be opened',
            message:
                'Nothing has been changed or deleted. Try again first. If it still fails, save the raw data before you restore a backup.',
        },
        newer: {
            title: 'Your log needs a newer Hitofuri',
            message: 'It was saved by a later version. Update the app to open it. Nothing has been changed or deleted.',
        },
        saveRawData: 'Save the raw data',
        rawDataFailed: 'The raw data could not be saved',
    },
    {
        saveFailed: '保存できませんでした',
        saveFailedDetail: '直前の変更は記録されていません。空き容量を確保して、もう一度お試しください。',
        restCleared: '練習を記録したので、休養日を解除しました',
        milestone: '累計{{threshold}}回達成',
        notFound: { title: 'ページが見つかりません', message: 'このリンクは開けません。', action: '今日の画面へ' },
        crash: { title: '問題が発生しました', message: '保存済みの記録は無事です。', recover: '何度も起きる場合' },
        elsewhere: { title: '別のタブで記録を開いています', message: 'そのタブを使うか、閉じてこちらで続けてください。' },
        damaged: {
            title: '記録を開けませんでした',
            message:
                'データは変更も削除もされていません。まずもう一度お試しください。開けない場合は、元データを保存してからバックアップを復元してください。',
        },
        newer: {
            title: 'アプリの更新が必要です',
            message: 'この記録は新しいバージョンで保存されています。アプリを更新してください。データは変更も削除もされていません。',
        },
        saveRawData: '元データを保存',
        rawDataFailed: '元データを保存できませんでした',
    }
);
