import type { Mood } from '../../domain/records';
import type { IconName } from '../common';

export const MOOD_ICONS: Record<Mood, IconName> = {
    1: 'emoticon-cry-outline',
    2: 'emoticon-sad-outline',
    3: 'emoticon-neutral-outline',
    4: 'emoticon-happy-outline',
    5: 'emoticon-excited-outline',
};
