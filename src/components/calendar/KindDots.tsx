import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RECORD_KINDS, type RecordKind } from '../../domain/records';
import { useWording } from '../../hooks/useWording';
import { space, themedStyles } from '../../styles';
import { AppText } from '../common';

/** Each kind has a shape as well as a colour, for players who cannot tell the colours apart. */
export function KindDot({ kind, testID }: { kind: RecordKind; testID?: string }): ReactElement {
    return <View style={useStyles()[kind]} testID={testID} />;
}

export function KindLegend(): ReactElement {
    const { t } = useWording();
    const styles = useStyles();
    return (
        <View style={styles.legend} testID="calendar-legend">
            {RECORD_KINDS.map((kind) => (
                <View key={kind} style={styles.entry}>
                    <KindDot kind={kind} />
                    <AppText variant="labelSmall" tone="muted">
                        {t(`common.kind.${kind}`)}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const DOT = { width: 6, height: 6, borderRadius: 3 };

const useStyles = themedStyles(({ tint }) => ({
    swings: { ...DOT, backgroundColor: tint.swings.border },
    drill: { ...DOT, borderRadius: 1, backgroundColor: tint.drill.border },
    journal: { ...DOT, width: 4, height: 8, backgroundColor: tint.journal.border },
    game: { ...DOT, borderRadius: 1, transform: [{ rotate: '45deg' }], backgroundColor: tint.game.border },
    rest: { ...DOT, borderWidth: 1.5, borderColor: tint.rest.border },
    legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', columnGap: space.xs, paddingTop: space.xs },
    entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
