export interface PickedFile {
    /** In bytes, known without reading the file. */
    size: number;
    /** Rejects unless the file is UTF-8. */
    text(): Promise<string>;
}

export interface Files {
    /** Opens the share sheet; a browser downloads. It resolves alike whether the player saves or cancels. */
    shareJson(fileName: string, json: string): Promise<void>;
    /** Null if the player cancels. */
    pick(): Promise<PickedFile | null>;
}
