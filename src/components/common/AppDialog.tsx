import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppButton, ButtonRow } from './AppButton';
import { AppText } from './AppText';
import { NoticeHost } from './NoticeHost';
import { TapShield } from './TapShield';
import { useBackHandler } from '../../hooks/backHandlers';
import { useSecondTapGuard } from '../../hooks/secondTap';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useWording } from '../../hooks/useWording';
import { radius, size, space, themedStyles } from '../../styles';

interface AppDialogProps {
    title: string;
    /** The Cancel button, the backdrop, Escape and the back button. */
    onDismiss(): void;
    dismissLabel?: string;
    dismissTestID?: string;
    /** A button beside Cancel. Both stay in view while the content scrolls. */
    action?: ReactNode;
    /** Takes the padding from beside the content, and keeps the dialog at least this wide. */
    edgeToEdgeWidth?: number;
    children: ReactNode;
    testID?: string;
}

const FADE_MS = 120;
const PADDING = 20;
// The title does not scroll, and may quote a long name.
const TITLE_SCALE = 1.6;

/** Open for as long as it is rendered. It leaves at once, so no fading backdrop swallows the next tap. */
export function AppDialog(props: AppDialogProps): ReactElement {
    const { title, onDismiss, dismissLabel, dismissTestID, action, edgeToEdgeWidth, children, testID } = props;
    const { t } = useWording();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { width, height } = useFormFactor();
    // Paper's scale is 0 when motion is reduced, and the library reads a duration of 0 as its default.
    const fadeMs = Math.max(1, FADE_MS * useTheme().animation.scale);
    useSecondTapGuard();
    useBackHandler(onDismiss);
    return (
        <Modal
            isVisible
            aria-label={title}
            animationIn="fadeIn"
            animationInTiming={fadeMs}
            backdropTransitionInTiming={fadeMs}
            backdropOpacity={0.6}
            customBackdrop={<Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={styles.backdrop} />}
            deviceWidth={width}
            deviceHeight={height}
            onBackButtonPress={onDismiss}
            statusBarTranslucent
            style={styles.modal}
        >
            <KeyboardAvoidingView
                behavior="padding"
                style={[styles.stage, { marginTop: insets.top, marginBottom: insets.bottom }]}
                keyboardVerticalOffset={insets.top}
            >
                <View style={[styles.dialog, { minWidth: edgeToEdgeWidth }]} testID={testID}>
                    <AppText variant="titleLarge" role="heading" maxFontSizeMultiplier={TITLE_SCALE}>
                        {title}
                    </AppText>
                    <ScrollView
                        tabIndex={0}
                        keyboardShouldPersistTaps="handled"
                        style={[styles.body, edgeToEdgeWidth !== undefined && styles.edgeToEdge]}
                        contentContainerStyle={styles.content}
                    >
                        {children}
                    </ScrollView>
                    <ButtonRow>
                        <AppButton
                            grow
                            look="outline"
                            label={dismissLabel ?? t('common.cancel')}
                            onPress={onDismiss}
                            testID={dismissTestID}
                        />
                        {action}
                    </ButtonRow>
                </View>
            </KeyboardAvoidingView>
            {/* On a phone a modal covers the app's own toast. */}
            <NoticeHost />
            <TapShield />
        </Modal>
    );
}

const useStyles = themedStyles((palette) => ({
    modal: { margin: 0 },
    backdrop: { flex: 1, backgroundColor: palette.backdrop },
    stage: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.lg, pointerEvents: 'box-none' },
    dialog: {
        flexShrink: 1,
        width: '100%',
        maxWidth: size.dialogWidth,
        marginVertical: space.lg,
        padding: PADDING,
        gap: space.lg,
        borderRadius: radius.lg,
        borderWidth: 1,
        borderColor: palette.line,
        backgroundColor: palette.card,
    },
    body: { flexGrow: 0 },
    edgeToEdge: { marginHorizontal: -PADDING },
    content: { gap: space.md },
}));
