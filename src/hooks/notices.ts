import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { ignoreSecondTap } from './secondTap';

export interface Notice {
    text: string;
    detail?: string;
    kind?: 'success' | 'info' | 'error' | 'milestone';
    action?: { label: string; onPress(): void };
}

const BRIEF_MS = 3000;
const TIME_TO_ACT_MS = 7000;

export function showNotice(notice: Notice): void {
    if (notice.action) ignoreSecondTap();
    Toast.show({ type: 'notice', props: notice, visibilityTime: notice.action || notice.detail ? TIME_TO_ACT_MS : BRIEF_MS });
    AccessibilityInfo.announceForAccessibility([notice.text, notice.detail].filter(Boolean).join('. '));
}

export const hideNotice = (): void => Toast.hide();
