import { useEffect, useEffectEvent } from 'react';

import { type Notice, showNotice } from './notices';
import { useAppSelector } from './store';
import { useWording } from './useWording';
import type { Wording } from '../i18n/wording';
import { selectAnnouncement } from '../state/runtime/selectors';
import type { Announcement } from '../state/runtime/slice';

export function noticeFor(announcement: Announcement, { t, threshold }: Wording): Notice {
    switch (announcement.kind) {
        case 'saveFailed':
            return { kind: 'error', text: t('shell.saveFailed'), detail: t('shell.saveFailedDetail') };
        case 'restCleared':
            return { kind: 'info', text: t('shell.restCleared') };
        case 'milestone':
            return { kind: 'milestone', text: t('shell.milestone', { threshold: threshold(announcement.threshold) }) };
    }
}

export function useAnnouncements(): void {
    const wording = useWording();
    const announcement = useAppSelector(selectAnnouncement);
    const announce = useEffectEvent((news: Announcement) => showNotice(noticeFor(news, wording)));
    useEffect(() => {
        if (announcement) announce(announcement);
    }, [announcement]);
}
