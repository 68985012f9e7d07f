export interface PutFileRequest {
  url: string;
  /** Must include Content-Type, without which Android refuses to send a file. */
  headers: Record<string, string>;
  /** From `FileSystem.getUri`. */
  fileUri: string;
  signal: AbortSignal;
  onProgress(sentBytes: number): void;
}

export interface PutFileResponse {
  status: number;
  /** An object store answers a stored PUT with an ETag; a captive portal's 200 page is HTML. */
  etag: string | null;
  contentType: string | null;
}

export interface FileTransfer {
  /** Resolves for every HTTP status; rejects on abort, timeout and network failure. */
  putFile(request: PutFileRequest): Promise<PutFileResponse>;
}
