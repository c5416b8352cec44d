import { useRef, useState } from 'react';

export interface LongTask {
    /** What to tell the player while they wait, once the task has said. */
    busyLabel: string | null;
    /** Does nothing while an earlier task is still running. */
    run(task: (showBusy: (label: string) => Promise<void>) => Promise<void>): Promise<void>;
}

/** Work that holds the thread for seconds on a long log. Awaiting `showBusy` lets the screen draw first. */
export function useLongTask(onError: (error: unknown) => void): LongTask {
    const [busyLabel, setBusyLabel] = useState<string | null>(null);
    const isRunning = useRef(false);

    function showBusy(label: string): Promise<void> {
        setBusyLabel(label);
        // The first frame may come before React has rendered; the timer runs after the second is drawn.
        return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(() => setTimeout(resolve))));
    }

    return {
        busyLabel,
        async run(task) {
            if (isRunning.current) return;
            isRunning.current = true;
            await task(showBusy).catch(onError);
            isRunning.current = false;
            setBusyLabel(null);
        },
    };
}
