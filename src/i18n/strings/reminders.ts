import { defineStrings } from '../defineStrings';

export const reminders = defineStrings(
    {
        title: 'Practice reminder',
        body: 'Nothing logged yet today. Take a few swings, or mark a rest day.',
        time: 'Reminder time',
        hour: 'Hour',
        minute: 'Minute',
        minuteOption: '{{minute}}',
        skipsLoggedDays: 'No reminder comes on a day that you have already logged or marked as rest.',
        obstacle: {
            permission: 'Notifications are off for Hitofuri. Allow them in system settings, then turn the reminder on again.',
            unsupported: 'Reminders need the phone app. A browser cannot schedule them.',
            failed: 'The reminders could not be updated. Hitofuri will try again the next time you open it.',
        },
        openSettings: 'Open system settings',
        turnedOff: 'Reminder turned off',
        turnedOffDetail: 'Allow notifications in system settings to use it again.',
        allow: 'Allow',
    },
    {
        title: '練習リマインダー',
        body: '今日の記録はまだありません。少し振ってみるか、休養日にしましょう。',
        time: '通知する時刻',
        hour: '時',
        minute: '分',
        minuteOption: '{{minute}}分',
        skipsLoggedDays: 'すでに記録がある日や休養日には通知しません。',
        obstacle: {
            permission: 'ひとふりの通知がオフになっています。端末の設定で通知を許可してから、もう一度オンにしてください。',
            unsupported: 'リマインダーはスマートフォンのアプリで使えます。ブラウザでは通知できません。',
            failed: 'リマインダーを更新できませんでした。次にアプリを開いたときにやり直します。',
        },
        openSettings: '端末の設定を開く',
        turnedOff: 'リマインダーをオフにしました',
        turnedOffDetail: 'もう一度使うには、端末の設定で通知を許可してください。',
        allow: '許可する',
    }
);
