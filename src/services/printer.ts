export interface PrintJob {
    /** Ends in `.pdf`. */
    fileName: string;
    /** A whole document with a head. It sets no page size or margins: each system takes them differently. */
    html: string;
    /** In points. */
    page: { width: number; height: number; margin: number };
}

export interface Printer {
    /** Makes a PDF and opens the share sheet; a browser opens its print dialog. Cancelling either resolves like success. */
    sharePdf(job: PrintJob): Promise<void>;
}
