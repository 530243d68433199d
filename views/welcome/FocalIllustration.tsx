import dandelionsImage from '../../assets/images/dandelions.jpg';
import {GuidedPicture} from '../../components/GuidedPicture';
import {BASE_FOCAL_MM, getGuideRect} from '../../domain/focal';

const GUIDE = getGuideRect(35, BASE_FOCAL_MM);

export const FocalIllustration = () => (
  <GuidedPicture assetId={dandelionsImage} guideFraction={GUIDE.w} />
);
