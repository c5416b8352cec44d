import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { usePalette } from '../../styles';

interface ToggleRowProps extends Omit<ListRowProps, 'onPress'> {
    value: boolean;
    onChange(value: boolean): void;
}

/** The whole row is the switch, so it is one large target with one label. */
export function SwitchRow({ value, onChange, ...row }: ToggleRowProps): ReactElement {
    const palette = usePalette();
    const mark = (
        <Icon
            name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
            size={44}
            color={value ? palette.primary : palette.muted}
        />
    );
    return <ListRow {...row} role="switch" aria-checked={value} trailing={mark} onPress={() => onChange(!value)} />;
}

export function CheckRow({ value, onChange, ...row }: ToggleRowProps): ReactElement {
    const palette = usePalette();
    const mark = (
        <Icon
            name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={26}
            color={value ? palette.primary : palette.muted}
        />
    );
    return <ListRow {...row} role="checkbox" aria-checked={value} leading={mark} onPress={() => onChange(!value)} />;
}

export function RadioRow({ selected, ...row }: ListRowProps & { selected: boolean }): ReactElement {
    const palette = usePalette();
    const mark = (
        <Icon name={selected ? 'radiobox-marked' : 'radiobox-blank'} size={24} color={selected ? palette.primary : palette.muted} />
    );
    return <ListRow {...row} role="radio" aria-checked={selected} leading={mark} />;
}
