import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Movable, MoveArrows } from './MoveArrows';
import type { PracticeSet } from '../../domain/records';
import { useDeleteSet } from '../../hooks/useSetActions';
import { useWording } from '../../hooks/useWording';
import { radius, themedStyles } from '../../styles';
import { AppButton, IconAction } from '../common';

interface SetToolsProps extends Movable {
    set: PracticeSet;
    onDuplicate(): void;
}

/** Opens inside the card and travels with it, so each further move is one tap. */
export function SetTools({ set, onDuplicate, ...place }: SetToolsProps): ReactElement {
    const { t } = useWording();
    const styles = useStyles();
    const deleteSet = useDeleteSet();
    return (
        <View style={styles.tray}>
            <View style={styles.group}>
                <IconAction
                    icon="arrow-collapse-up"
                    label={t('sets.list.moveFirst', { name: set.name })}
                    disabled={place.position === 0}
                    onPress={() => place.onMove(0)}
                    testID="move-first"
                />
                <MoveArrows name={set.name} {...place} />
            </View>
            <View style={styles.group}>
                <AppButton look="text" label={t('sets.list.duplicate')} onPress={onDuplicate} testID="duplicate-set" />
                <AppButton look="dangerText" label={t('common.delete')} onPress={() => deleteSet(set)} testID="delete-set" />
            </View>
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    tray: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        borderRadius: radius.md,
        backgroundColor: palette.page,
    },
    group: { flexDirection: 'row' },
}));
