export const LIMITS = {
    swingStep: 10,
    minGoal: 10,
    maxGoal: 5000,
    maxBatch: 5000,
    maxAmount: 9999,
    maxScore: 99,
    nameLength: 40,
    opponentLength: 60,
    noteLength: 200,
    reflectionLength: 1000,
    freeSets: 3,
} as const;

export const DEFAULT_GOAL = 100;
