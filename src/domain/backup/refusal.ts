export type RefusalReason =
    | 'tooLarge'
    | 'unreadable'
    | 'empty'
    | 'notJson'
    | 'notBackup'
    | 'newerVersion'
    | 'wrongShape'
    | 'impossibleDate'
    | 'impossibleMoment'
    | 'duplicateId'
    | 'brokenReference'
    | 'negativeDay'
    | 'writeFailed';

export class BackupRefusal extends Error {
    readonly reason: RefusalReason;
    /** The place in the file, such as `games[3].date`, or the day or version at fault. */
    readonly subject: string;

    constructor(reason: RefusalReason, subject = '') {
        super(reason);
        this.reason = reason;
        this.subject = subject;
    }
}
