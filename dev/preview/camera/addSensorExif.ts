import {fromByteArray, toByteArray} from 'base64-js';
import {insertExif} from '../../../imaging/jpeg/encodeExif';
import {FIELD_TYPE, TAG} from '../../../imaging/jpeg/exif';

const NEUTRAL_SHUTTER_SPEED_HZ = 250;

/** Adds the exposure that a phone's main camera would report in daylight. */
export const addSensorExif = (jpeg: Uint8Array, exposureEv: number) => {
  const shutterSpeedHz = Math.round(NEUTRAL_SHUTTER_SPEED_HZ / 2 ** exposureEv);
  const photoFields = [
    {
      tag: TAG.exposureTime,
      type: FIELD_TYPE.rational,
      values: [1, shutterSpeedHz],
    },
    {tag: TAG.fNumber, type: FIELD_TYPE.rational, values: [18, 10]},
    {tag: TAG.iso, type: FIELD_TYPE.short, values: [80]},
  ];
  return toByteArray(
    insertExif(fromByteArray(jpeg), {imageFields: [], photoFields}),
  );
};
