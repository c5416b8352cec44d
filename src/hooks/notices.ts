import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface Notice {
    text: string;
    detail?: string;
    kind?: 'success' | 'info' | 'error' | 'milestone';
    action?: {
        label: string;
        onPress(): void;
        /** For a toast that can land on the button that raised it, under the second half of a double tap. */
        ignoresDoubleTap?: boolean;
    };
}

const BRIEF_MS = 3000;
const TIME_TO_ACT_MS = 7000;

export function showNotice(notice: Notice): void {
    Toast.show({ type: 'notice', props: notice, visibilityTime: notice.action || notice.detail ? TIME_TO_ACT_MS : BRIEF_MS });
    AccessibilityInfo.announceForAccessibility([notice.text, notice.detail].filter(Boolean).join('. '));
}
