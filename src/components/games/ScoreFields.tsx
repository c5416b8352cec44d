import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { OUTCOME_TINTS } from './OutcomeTile';
import { outcomeOf } from '../../domain/batting';
import { scoresSchema } from '../../domain/gameForm';
import { LIMITS } from '../../domain/limits';
import type { GameControl } from '../../hooks/usePlateAppearances';
import { useWording } from '../../hooks/useWording';
import { AppText, Heading, Panel, Tag } from '../common';
import { StepperField } from '../forms';

const SIDES = ['teamScore', 'oppScore'] as const;

/** Both scores, and the result as soon as they give one. */
export function ScoreFields({ control }: { control: GameControl }): ReactElement {
    const { t } = useWording();
    const [teamScore, oppScore] = useWatch({ control, name: SIDES });
    const scores = scoresSchema.safeParse({ teamScore, oppScore }).data;
    const outcome = scores && outcomeOf(scores);
    return (
        <>
            <Heading
                title={t('games.editor.score')}
                aside={
                    outcome && <Tag tint={OUTCOME_TINTS[outcome]} label={t(`baseball.outcome.${outcome}`)} testID="game-outcome" />
                }
            />
            <Panel style={styles.panel}>
                {SIDES.map((side) => (
                    <StepperField
                        key={side}
                        control={control}
                        name={side}
                        label={t(`games.editor.runs.${side}`)}
                        step={1}
                        min={0}
                        max={LIMITS.maxScore}
                        testID={`game-${side}`}
                    >
                        <AppText variant="titleSmall">{t(`games.editor.side.${side}`)}</AppText>
                    </StepperField>
                ))}
            </Panel>
        </>
    );
}

const styles = StyleSheet.create({
    panel: { paddingVertical: 10, gap: 6 },
});
