import { type ReactElement, type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AdSpace } from './AdSpace';
import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { goBack } from '../../hooks/navigation';
import { hideOldNotice } from '../../hooks/notices';
import { useSecondTapGuard } from '../../hooks/secondTap';
import { useWording } from '../../hooks/useWording';
import { board, CONTROL_TEXT_SCALE, size, space, themedStyles } from '../../styles';

interface PageProps {
    title: string;
    /** A tab has no back arrow and uses a tablet's whole width. */
    isTab?: boolean;
    /** The free plan's banner is docked below the content. */
    hasAd?: boolean;
    /** At the far end of the navy header. */
    actions?: ReactNode;
    /** Docked below the content and above the keyboard. */
    footer?: ReactNode;
    /** False when the content is a list that scrolls, and pads, itself. */
    scrolls?: boolean;
    /** What the back arrow does, if not leave the route. */
    onBack?(): void;
    children: ReactNode;
    testID?: string;
}

export function Page({
    title,
    isTab,
    hasAd,
    actions,
    footer,
    scrolls = true,
    onBack = goBack,
    children,
    testID,
}: PageProps): ReactElement {
    const { t } = useWording();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    useSecondTapGuard(!isTab);
    useEffect(() => {
        if (!isTab) hideOldNotice();
    }, [isTab]);
    const sides = { paddingLeft: insets.left, paddingRight: insets.right };
    // An open keyboard covers the home bar, so the room kept for it slides under the keyboard too.
    const homeBar = isTab ? 0 : insets.bottom;
    const column = !isTab && styles.column;

    return (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-homeBar} style={styles.page} testID={testID}>
            <View style={[styles.headerGround, sides, { paddingTop: insets.top }]}>
                <View style={[styles.header, isTab && styles.tabHeader]}>
                    {!isTab && (
                        <IconAction icon="arrow-left" tone="chalk" label={t('common.back')} onPress={onBack} testID="back" />
                    )}
                    <AppText
                        variant="titleLarge"
                        tone="chalk"
                        role="heading"
                        numberOfLines={2}
                        maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
                        style={styles.title}
                    >
                        {title}
                    </AppText>
                    {actions}
                </View>
            </View>
            <View style={[styles.fill, sides]}>
                {scrolls ? (
                    <ScrollView
                        tabIndex={0}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={[styles.content, column, !footer && { paddingBottom: space.lg + homeBar }]}
                    >
                        {children}
                    </ScrollView>
                ) : (
                    <View style={[styles.fill, column]}>{children}</View>
                )}
            </View>
            {footer ? (
                <View style={[styles.footerGround, sides, { paddingBottom: homeBar }]}>
                    <View style={[styles.footer, styles.column]}>{footer}</View>
                </View>
            ) : null}
            {hasAd && <AdSpace />}
        </KeyboardAvoidingView>
    );
}

const useStyles = themedStyles((palette) => ({
    page: { flex: 1, backgroundColor: palette.page },
    fill: { flex: 1 },
    column: { width: '100%', maxWidth: size.formWidth, alignSelf: 'center' },
    headerGround: { backgroundColor: board.navy },
    header: { flexDirection: 'row', alignItems: 'center', minHeight: size.header, paddingHorizontal: space.xs },
    title: { flex: 1, minWidth: 0, marginRight: space.sm },
    tabHeader: { paddingLeft: space.lg },
    // Advice that appears above a row pushes it down, as on a phone; a browser would scroll the advice out of sight.
    content: { padding: space.lg, gap: space.md, ...Platform.select<object>({ web: { overflowAnchor: 'none' } }) },
    footerGround: { backgroundColor: palette.card, borderTopWidth: 1, borderColor: palette.line },
    footer: { paddingHorizontal: space.lg, paddingVertical: 10, gap: space.sm },
}));
