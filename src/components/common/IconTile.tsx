import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { RecordKind } from '../../domain/records';
import { type TintName, usePalette } from '../../styles';

export const KIND_ICONS: Record<RecordKind, IconName> = {
    swings: 'baseball-bat',
    drill: 'clipboard-list-outline',
    journal: 'notebook-outline',
    game: 'baseball-diamond-outline',
    rest: 'weather-night',
};

type IconTileProps = { tint?: TintName } & ({ icon: IconName } | { letter: string });

/** The tinted square that leads a row. */
export function IconTile({ tint = 'neutral', ...mark }: IconTileProps): ReactElement {
    const { fill, text } = usePalette().tint[tint];
    return (
        <View style={[styles.tile, { backgroundColor: fill }]}>
            {'icon' in mark ? (
                <Icon name={mark.icon} color={text} />
            ) : (
                <AppText variant="titleMedium" tone={tint} allowFontScaling={false}>
                    {mark.letter}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { width: 36, height: 36, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
});
