import {useServices} from '../helpers/services';
import {colors, fillParent} from '../helpers/theme';

/** Fades the picture behind it into the black chrome below, and dims it under the status bar. */
export const PictureFade = () => {
  const {Gradient} = useServices();
  return (
    <Gradient
      colors={[
        colors.scrim,
        colors.transparent,
        colors.transparent,
        colors.chrome,
      ]}
      locations={[0, 0.2, 0.62, 1]}
      style={fillParent}
    />
  );
};
