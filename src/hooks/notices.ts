import { AccessibilityInfo, Dimensions, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

import { ignoreSecondTap } from './secondTap';
import { formFactorOf } from './useFormFactor';

export interface Notice {
    text: string;
    detail?: string;
    kind?: 'success' | 'info' | 'error' | 'milestone';
    action?: { label: string; onPress(): void };
    /** It outlasts a "saved" notice that follows it at once and, as an error does, a closing dialog or an opening form. */
    isNews?: boolean;
}

const BRIEF_MS = 3000;
const TIME_TO_ACT_MS = 7000;
const TIME_TO_READ_MS = 1500;

let news: { notice: Notice; shownAt: number } | null = null;

const unreadNews = (): Notice | null => (news && Date.now() - news.shownAt < TIME_TO_READ_MS ? news.notice : null);

/** One toast shows at a time, so a notice carries the news that it replaces. An error and a success cancel each other. */
function withUnreadNews(notice: Notice): Notice {
    const replaced = unreadNews();
    if (!replaced || replaced.text === notice.text || [notice.kind, replaced.kind].includes('error')) return notice;
    const detail = [notice.detail, replaced.text, replaced.detail].filter(Boolean).join('\n');
    return { kind: replaced.kind, ...notice, detail };
}

function present(notice: Notice): void {
    const isInCorner = formFactorOf(Dimensions.get('window')).isTablet && notice.kind !== 'error' && !Keyboard.isVisible();
    Toast.show({
        type: 'notice',
        props: notice,
        // The library moves a toast that is already showing only when an offset changes.
        ...(isInCorner ? { position: 'bottom', topOffset: 0 } : { position: 'top' }),
        visibilityTime: notice.action || notice.detail ? TIME_TO_ACT_MS : BRIEF_MS,
    });
}

export function showNotice(asked: Notice): void {
    const notice = withUnreadNews(asked);
    news = notice.isNews || notice.kind === 'error' ? { notice, shownAt: Date.now() } : null;
    if (notice.action) ignoreSecondTap();
    present(notice);
    AccessibilityInfo.announceForAccessibility([notice.text, notice.detail].filter(Boolean).join('. '));
}

/** A dialog that closes takes its toast with it. */
export function repeatUnreadNews(): void {
    const notice = unreadNews();
    if (notice) present(notice);
}

export function hideNotice(): void {
    news = null;
    Toast.hide();
}

/** The last form's "saved" would cover the next form's first field. */
export function hideOldNotice(): void {
    if (!unreadNews()) hideNotice();
}
