import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { board, radius, space, themedStyles } from '../../styles';

interface PanelProps extends ViewProps {
    /** The scoreboard ground, for the figures that matter. */
    navy?: boolean;
}

export function Panel({ navy, style, ...rest }: PanelProps): ReactElement {
    const styles = useStyles();
    return <View style={[styles.card, styles.padded, navy && styles.navy, style]} {...rest} />;
}

/** A card of rows with lines between them. */
export function RowGroup({ children, style, ...rest }: ViewProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={[styles.card, style]} {...rest}>
            {Children.toArray(children)
                .filter(isValidElement)
                .map((row, index) => (
                    <Fragment key={row.key}>
                        {index > 0 && <Divider style={styles.divider} />}
                        {row}
                    </Fragment>
                ))}
        </View>
    );
}

interface GroupedRowProps extends ViewProps {
    isFirst: boolean;
    isLast: boolean;
}

/** One row of what looks like a `RowGroup`, for a virtualised list. */
export function GroupedRow({ isFirst, isLast, children, ...rest }: GroupedRowProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={[styles.card, !isFirst && styles.openTop, !isLast && styles.openBottom]} {...rest}>
            {!isFirst && <Divider style={styles.divider} />}
            {children}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    card: { backgroundColor: palette.card, borderColor: palette.line, borderWidth: 1, borderRadius: radius.md, overflow: 'hidden' },
    padded: { padding: 14, gap: space.md },
    navy: { backgroundColor: board.navy },
    divider: { marginHorizontal: 14, height: 1 },
    openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
    openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));
