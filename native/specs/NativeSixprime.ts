import {type TurboModule, TurboModuleRegistry} from 'react-native';

export interface LensDescription {
  /** Equals VisionCamera's `CameraDevice.id`. */
  cameraId: string;
  /** EV per exposure index on Android. Null on iOS, whose exposure bias is in EV. */
  exposureStepEv: number | null;
  /** The 35 mm-equivalent focal length, or null if the device does not report its optics. */
  equivalentFocalMm: number | null;
}

export interface VolumeDescription {
  rootPath: string;
  freeBytes: number;
  isRemovable: boolean;
}

export interface VideoDescription {
  /** Pixels, before `rotationDegrees` is applied. */
  width: number;
  height: number;
  rotationDegrees: number;
  durationMs: number;
}

export interface Spec extends TurboModule {
  getDeviceModel(): string;
  getLensDescriptions(): Promise<LensDescription[]>;
  /** Resolves with the internal volume, then each mounted removable volume. */
  getVolumes(): Promise<VolumeDescription[]>;
  probeVideo(path: string): Promise<VideoDescription>;
  /**
   * Writes a centred crop, sized in fractions (0–1) of the upright video.
   * `lutValues` is a cube of side `lutSize` in the platform's layout; `lutSize`
   * 0 leaves the color unchanged. Run one export at a time.
   */
  exportVideo(
    sourcePath: string,
    outputPath: string,
    widthFraction: number,
    heightFraction: number,
    lutSize: number,
    lutValues: number[],
  ): Promise<void>;
  /** Resolves with the completed fraction (0–1) of the running export. */
  getExportProgress(): Promise<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeSixprime');
