import { addListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';

import { hideNotice, type Notice, showNotice } from './notices';
import { useAppDispatch } from './store';
import { useWording } from './useWording';
import type { Wording } from '../i18n/wording';
import { announced, type Announcement } from '../state/runtime/slice';

function noticeFor(announcement: Announcement, { t, threshold }: Wording): Notice {
    switch (announcement.kind) {
        case 'saveFailed':
            return { kind: 'error', text: t('shell.saveFailed'), detail: t('shell.saveFailedDetail') };
        case 'restCleared':
            return { kind: 'info', isNews: true, text: t('shell.restCleared') };
        case 'milestone':
            return {
                kind: 'milestone',
                isNews: true,
                text: t('shell.milestone', { threshold: threshold(announcement.threshold) }),
            };
    }
}

export function useAnnouncements(): void {
    const wording = useWording();
    const dispatch = useAppDispatch();
    const announce = useEffectEvent((announcement: Announcement) => showNotice(noticeFor(announcement, wording)));
    useEffect(() => dispatch(addListener({ actionCreator: announced, effect: ({ payload }) => announce(payload) })), [dispatch]);
    useEffect(() => hideNotice, []);
}
