export interface FileSharing {
  /**
   * Hands a signed URL to the platform, which shows or saves the file. The server's
   * Content-Disposition header gives its name.
   */
  openFile(absoluteUrl: string): Promise<void>;
  /** Downloads the text in a browser, and opens the share sheet on a phone. */
  shareTextFile(file: { fileName: string; mimeType: string; text: string }): Promise<void>;
}
