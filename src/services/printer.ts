export interface PrintJob {
    fileName: string;
    html: string;
    /** In points. */
    page: { width: number; height: number; margin: number };
}

export interface Printer {
    /** Makes a PDF and opens the share sheet; a browser opens its print dialog. */
    sharePdf(job: PrintJob): Promise<void>;
}
