import type {MediaType} from '../domain/media';

export interface SharedFile {
  path: string;
  type: MediaType;
}

export interface Sharing {
  /** Opens the share sheet. Also resolves when the user cancels. */
  shareFiles(files: SharedFile[]): Promise<void>;
  /** Deletes the copies that `shareFiles` made. */
  clearCache(): Promise<void>;
}
