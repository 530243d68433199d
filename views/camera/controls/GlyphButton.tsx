import type {ComponentProps} from 'react';
import {IconButton} from '../../../components/IconButton';
import {Rotated} from '../../../components/Rotated';
import {useServices} from '../../../helpers/services';

/** An icon button that stays upright as the phone turns. */
export const GlyphButton = (props: ComponentProps<typeof IconButton>) => {
  const {camera} = useServices();
  return (
    <Rotated rotation={camera.useGlyphRotation()}>
      <IconButton {...props} />
    </Rotated>
  );
};
