export type EventName =
    | 'app_opened'
    | 'practice_logged'
    | 'swings_undone'
    | 'rest_marked'
    | 'goal_changed'
    | 'record_saved'
    | 'record_deleted'
    | 'drill_saved'
    | 'set_saved'
    | 'backup_restored'
    | 'purchase_completed';

export interface UsageEvent {
    type: 'event';
    name: EventName;
    count: number;
}

export interface StackFrame {
    file: string;
    line: number;
    column: number;
}

/** It has no message, because a message can quote a journal. */
export interface CrashReport {
    type: 'crash';
    errorClass: string;
    frames: StackFrame[];
}

export type TelemetryReport = UsageEvent | CrashReport;

const MOST_FRAMES = 30;
const ERROR_CLASS = /^[A-Za-z]{0,40}(Error|Exception)$/;
// A script's name and a position in it. Its folder and any query are left behind.
const FRAME = /[/\\(@ ]([\w.-]+\.(?:jsbundle|bundle|hbc|js|tsx?))(?:[?/]\S*)?:(\d+):(\d+)\)?$/;

function framesOf({ stack = '', message }: Error): StackFrame[] {
    // V8 and Hermes open the stack with the message, whose lines could pass for frames.
    const lines = stack.replace(`: ${message}`, '').split('\n');
    return lines.flatMap((text) => {
        const [, file, line, column] = FRAME.exec(text) ?? [];
        return file ? [{ file, line: Number(line), column: Number(column) }] : [];
    });
}

export function describeCrash(thrown: unknown): CrashReport {
    if (!(thrown instanceof Error)) return { type: 'crash', errorClass: 'NonError', frames: [] };
    const errorClass = ERROR_CLASS.test(thrown.name) ? thrown.name : 'Error';
    return { type: 'crash', errorClass, frames: framesOf(thrown).slice(0, MOST_FRAMES) };
}
