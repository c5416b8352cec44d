import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { Notice } from '../../hooks/notices';
import { ignoreSecondTap } from '../../hooks/secondTap';
import { useAppSelector } from '../../hooks/store';
import { selectOffersOtherDay } from '../../state/runtime/selectors';
import { CONTROL_TEXT_SCALE, radius, size, space, themedStyles, type TintName, usePalette } from '../../styles';

const KINDS: Record<NonNullable<Notice['kind']>, { icon: IconName; tint: TintName }> = {
    success: { icon: 'check-circle', tint: 'success' },
    info: { icon: 'information-outline', tint: 'neutral' },
    error: { icon: 'alert-circle', tint: 'danger' },
    milestone: { icon: 'trophy', tint: 'amber' },
};

function NoticeCard({ text, detail, kind = 'success', action }: Notice): ReactElement {
    const styles = useStyles();
    const { icon, tint } = KINDS[kind];
    const colors = usePalette().tint[tint];
    const hasDayBanner = useAppSelector(selectOffersOtherDay);
    const act = (): void => {
        ignoreSecondTap();
        Toast.hide();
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
                    <AppText variant="labelLarge" tone="neutral" maxFontSizeMultiplier={CONTROL_TEXT_SCALE}>
                        {action.label}
                    </AppText>
                </TouchableRipple>
            )}
        </View>
    );
}

const CONFIG: ToastConfig = {
    notice: ({ isVisible, props }: ToastConfigParams<Notice>) => isVisible && <NoticeCard {...props} />,
};

/** Toasts hang just below the header: clear of its buttons, the count and the swing buttons. */
export function NoticeHost(): ReactElement {
    return <Toast config={CONFIG} type="notice" topOffset={useSafeAreaInsets().top + size.header} />;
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
    belowDayBanner: { marginTop: size.touch + space.xs },
    action: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.sm, borderRadius: radius.md },
    untouchable: { pointerEvents: 'none' },
    words: { flex: 1, paddingVertical: space.md },
}));
