// Expo's runtime must load before the modules that use it.
import 'expo';
import {createRoot} from 'react-dom/client';
import {startApp} from '../app/startApp';
import {createPromotionAds} from '../native/promotionAds';
import {createFeedbackClient} from '../services/feedbackClient';
import type {Services} from '../services/services';
import {DeviceControls} from './preview/DeviceControls';
import {enableMouseScrolling} from './preview/enableMouseScrolling';
import {PhoneFrame} from './preview/PhoneFrame';
import {createPreviewDevice} from './preview/previewDevice';
import {createSampleGallery} from './preview/sampleGallery';

const startPreview = async () => {
  const device = await createPreviewDevice();
  const {feedbackUrl} = await (await fetch('/preview-config.json')).json();
  const releaseAds = createPromotionAds(device.navigator);
  const selectAds = () =>
    device.usesReleaseAds.get() ? releaseAds : device.ads;
  const services: Services = {
    ...device,
    ads: {
      loadRewarded: () => selectAds().loadRewarded(),
      showRewarded: () => selectAds().showRewarded(),
      showInterstitial: () => selectAds().showInterstitial(),
    },
    feedbackClient: feedbackUrl ? createFeedbackClient(feedbackUrl) : null,
  };
  const store = await startApp(services);
  const sampleGallery = createSampleGallery(device, store);

  createRoot(document.getElementById('root')!).render(
    <>
      <PhoneFrame device={device} />
      <DeviceControls device={device} sampleGallery={sampleGallery} />
    </>,
  );
  enableMouseScrolling();
  document.addEventListener('keydown', event => {
    if (event.key === 'Escape') {
      device.navigator.pressBack();
    }
  });
  // Browser tests drive the fakes through this.
  Object.assign(window, {preview: {device, sampleGallery, store}});
};

startPreview();
