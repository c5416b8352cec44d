import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { AppText, TextScaleLimit } from './AppText';
import { Icon, type IconName } from './Icon';
import { hideNotice, type Notice, repeatUnreadNews } from '../../hooks/notices';
import { ignoreSecondTap } from '../../hooks/secondTap';
import { useAppSelector } from '../../hooks/store';
import { useIsFrontmost } from '../../hooks/useIsFrontmost';
import { selectOffersOtherDay } from '../../state/runtime/selectors';
import { CONTROL_TEXT_SCALE, radius, size, space, themedStyles, type TintName, usePalette } from '../../styles';

const KINDS: Record<NonNullable<Notice['kind']>, { icon: IconName; tint: TintName }> = {
    success: { icon: 'check-circle', tint: 'success' },
    info: { icon: 'information-outline', tint: 'neutral' },
    error: { icon: 'alert-circle', tint: 'danger' },
    milestone: { icon: 'trophy', tint: 'amber' },
};

function NoticeCard({ position, props: { text, detail, kind = 'success', action } }: ToastConfigParams<Notice>): ReactElement {
    const styles = useStyles();
    const { icon, tint } = KINDS[kind];
    const colors = usePalette().tint[tint];
    const hasDayBanner = useAppSelector(selectOffersOtherDay);
    const act = (): void => {
        ignoreSecondTap();
        hideNotice();
        action?.onPress();
    };
    return (
        <View
            role="alert"
            testID="notice"
            style={[
                styles.card,
                { backgroundColor: colors.fill, borderColor: colors.border },
                action ? hasDayBanner && styles.belowDayBanner : styles.untouchable,
                position === 'bottom' && [styles.inCorner, !action && styles.raised],
            ]}
        >
            <Icon name={icon} color={colors.text} />
            <View style={styles.words}>
                <AppText variant="titleSmall" tone={tint}>
                    {text}
                </AppText>
                {detail ? (
                    <AppText variant="bodySmall" tone={tint}>
                        {detail}
                    </AppText>
                ) : null}
            </View>
            {action && (
                // Not cancelable: the toast's swipe would take over any press that slides 3 points.
                <TouchableRipple
                    borderless
                    role="button"
                    cancelable={false}
                    onPress={act}
                    testID="notice-action"
                    style={styles.action}
                >
                    <AppText variant="labelLarge" tone="neutral">
                        {action.label}
                    </AppText>
                </TouchableRipple>
            )}
        </View>
    );
}

const CONFIG: ToastConfig = {
    notice: (toast: ToastConfigParams<Notice>) =>
        toast.isVisible && (
            <TextScaleLimit value={CONTROL_TEXT_SCALE}>
                <NoticeCard {...toast} />
            </TextScaleLimit>
        ),
};

const ABOVE_TAB_BAR = 72;
const ABOVE_BANNER_AND_BUTTON = 118;

/** Toasts hang just below the header, or low in a tablet's second pane: clear of the count and of every docked button. */
export function NoticeHost(): ReactElement | null {
    const { top, bottom } = useSafeAreaInsets();
    // The library shows a toast in whichever host rendered last, which may be the one behind a dialog.
    const isFrontmost = useIsFrontmost();
    useEffect(() => {
        if (isFrontmost) repeatUnreadNews();
    }, [isFrontmost]);
    if (!isFrontmost) return null;
    return <Toast config={CONFIG} type="notice" topOffset={top + size.header} bottomOffset={bottom + ABOVE_TAB_BAR} />;
}

const useStyles = themedStyles((palette) => ({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        width: '92%',
        maxWidth: size.dialogWidth,
        paddingHorizontal: 14,
        borderRadius: radius.md,
        borderWidth: 1,
        boxShadow: `0 4px 16px ${palette.backdrop}40`,
    },
    inCorner: { alignSelf: 'flex-end', width: '46%', marginTop: 0, marginRight: space.xl },
    // Undo is offered on Today, which has neither of those.
    raised: { marginBottom: ABOVE_BANNER_AND_BUTTON },
    belowDayBanner: { marginTop: size.touch + space.xs },
    action: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.sm, borderRadius: radius.md },
    untouchable: { pointerEvents: 'none' },
    words: { flex: 1, paddingVertical: space.md },
}));
