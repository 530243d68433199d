import type {ColorSettings} from '../domain/color';
import type {Size} from '../domain/geometry';

/** `width` and `height` are those of the upright picture. */
export interface VideoInfo extends Size {
  durationMs: number;
}

export interface VideoExportRequest {
  sourcePath: string;
  /** Must not exist, and must end in ".mp4". A failed export can leave a partial file. */
  outputPath: string;
  /** The size of the centred crop, from `getVideoOutputSize`. Pixels are not scaled. */
  outputSize: Size;
  color: ColorSettings;
}

export interface VideoExporter {
  /** Rejects if the file is missing, empty or not playable. */
  probeVideo(path: string): Promise<VideoInfo>;
  /** Crops and colors a video and keeps its audio. `fraction` runs from 0 to 1. */
  exportVideo(
    request: VideoExportRequest,
    onProgress: (fraction: number) => void,
  ): Promise<void>;
  /** Resolves with the path of a temporary JPEG of the first frame, which the caller moves. */
  createThumbnail(videoPath: string): Promise<string>;
}
