import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { useServices } from './useServices';
import { useWording } from './useWording';
import type { DraftAppearance, GameDraft, GameValues } from '../domain/gameForm';
import type { PlateResult } from '../domain/records';
import { spokenAppearance } from '../i18n/gameWording';

export type GameControl = Control<GameDraft, unknown, GameValues>;

export interface PlateAppearances {
    appearances: DraftAppearance[];
    /** The one that is being changed, if any. */
    selected: DraftAppearance | undefined;
    toggleSelected(id: string): void;
    /** Changes the selected plate appearance, or else adds the next. */
    enter(result: PlateResult): void;
    removeSelected(): void;
}

export function usePlateAppearances(control: GameControl): PlateAppearances {
    const wording = useWording();
    const { device } = useServices();
    const { value: appearances, onChange } = useController({ control, name: 'appearances' }).field;
    const [selectedId, setSelectedId] = useState<string | null>(null);
    const selected = appearances.find(({ id }) => id === selectedId);

    return {
        appearances,
        selected,
        toggleSelected: (id) => setSelectedId(id === selectedId ? null : id),
        enter(result) {
            const index = selected ? appearances.indexOf(selected) : appearances.length;
            const entered = { id: selected?.id ?? device.uuid(), result };
            onChange([...appearances.slice(0, index), entered, ...appearances.slice(index + 1)]);
            setSelectedId(null);
            device.haptic('tap');
            AccessibilityInfo.announceForAccessibility(spokenAppearance(wording, index + 1, result));
        },
        removeSelected() {
            onChange(appearances.filter((appearance) => appearance !== selected));
            device.haptic('undo');
        },
    };
}
