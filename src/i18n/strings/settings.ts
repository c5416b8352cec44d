import { defineStrings } from '../defineStrings';

export const settings = defineStrings(
    {
        practice: 'Practice',
        sets: 'Practice sets',
        drills: 'Drills',
        notifications: 'Notifications',
        display: 'Display',
        language: 'Language',
        appearance: 'Appearance',
        appearances: { system: 'System', light: 'Light', dark: 'Dark' },
        records: 'Your records',
        version: 'Version {{version}}',
    },
    {
        practice: '練習',
        sets: '練習セット',
        drills: '練習種目',
        notifications: '通知',
        display: '表示',
        language: '言語',
        appearance: '外観',
        appearances: { system: '端末と同じ', light: 'ライト', dark: 'ダーク' },
        records: '記録の管理',
        version: 'バージョン {{version}}',
    }
);
