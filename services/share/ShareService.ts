export interface TextFile {
  /** A file name with its extension. */
  name: string;
  mimeType: string;
  contents: string;
}

/** Dismissing the share sheet is not an error. Android does not report whether anything was sent. */
export interface ShareService {
  shareText(text: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
  copyText(text: string): Promise<void>;
}
