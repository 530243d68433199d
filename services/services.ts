import type {ComponentType, PropsWithChildren} from 'react';
import type {Ads} from './ads';
import type {Billing} from './billing';
import type {Camera} from './camera';
import type {DeviceGallery} from './deviceGallery';
import type {FeedbackClient} from './feedbackClient';
import type {FileStorage} from './fileStorage';
import type {Gradient} from './gradient';
import type {ImageCropper} from './imageCropper';
import type {KeyValueStore} from './keyValueStore';
import type {Navigator} from './navigator';
import type {Permissions} from './permissions';
import type {PhotoRenderer} from './photoRenderer';
import type {Sharing} from './sharing';
import type {
  AppInfo,
  AppLifecycle,
  Clock,
  Haptics,
  NetworkStatus,
  WakeLock,
} from './system';
import type {VideoExporter} from './videoExporter';
import type {VideoPlayer} from './videoPlayer';

/** Everything outside the JS process. An entry point builds it and passes it to `startApp`. */
export interface Services {
  ads: Ads;
  appInfo: AppInfo;
  appLifecycle: AppLifecycle;
  billing: Billing;
  camera: Camera;
  clock: Clock;
  createUuid(): string;
  deviceGallery: DeviceGallery;
  /** Null in a build without a feedback URL. */
  feedbackClient: FeedbackClient | null;
  fileStorage: FileStorage;
  Gradient: Gradient;
  haptics: Haptics;
  imageCropper: ImageCropper;
  keyValueStore: KeyValueStore;
  navigator: Navigator;
  networkStatus: NetworkStatus;
  permissions: Permissions;
  photoRenderer: PhotoRenderer;
  /** Provides the insets and frame of react-native-safe-area-context. */
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  sharing: Sharing;
  videoExporter: VideoExporter;
  VideoPlayer: VideoPlayer;
  wakeLock: WakeLock;
}
