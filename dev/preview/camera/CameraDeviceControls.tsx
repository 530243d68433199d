import {useState} from 'react';
import type {Rotation} from '../../../domain/geometry';
import {useObservable} from '../../useObservable';
import {Checkbox, Select} from '../controls';
import {type PreviewCamera, SCENE_NAMES} from './createPreviewCamera';

const ORIENTATION_NAMES = {
  0: 'portrait',
  90: 'landscape left',
  180: 'upside down',
  270: 'landscape right',
};

export const CameraDeviceControls = ({camera}: {camera: PreviewCamera}) => {
  const {name} = useObservable(camera.scene);
  const [errorText, setErrorText] = useState('');
  const loadFile = (file: File) =>
    camera.loadSceneFile(file).then(
      () => setErrorText(''),
      () => setErrorText(`${file.name} does not decode`),
    );

  return (
    <fieldset>
      <legend>Camera</legend>
      <label>
        Scene
        <select
          value={name}
          onChange={event => camera.loadScene(event.target.value)}>
          {[...new Set([...SCENE_NAMES, name])].map(option => (
            <option key={option} disabled={!SCENE_NAMES.includes(option)}>
              {option}
            </option>
          ))}
        </select>
      </label>
      <label>
        Scene file
        <input
          type="file"
          accept="image/jpeg"
          onChange={event => {
            const file = event.target.files?.[0];
            if (file) {
              loadFile(file);
            }
          }}
        />
      </label>
      {errorText && <p role="alert">{errorText}</p>}
      <Select<Rotation>
        label="Orientation"
        observable={camera.glyphRotation}
        options={[0, 90, 180, 270]}
        formatOption={rotation => ORIENTATION_NAMES[rotation]}
      />
      <Select
        label="Camera state"
        observable={camera.deviceState}
        options={['ready', 'starting', 'noCamera', 'error']}
      />
      <Select
        label="Telephoto lens"
        observable={camera.telephotoFocalMm}
        options={[null, 48, 77, 125]}
        formatOption={focalMm => (focalMm ? `${focalMm} mm lens` : 'none')}
      />
      <Checkbox label="Front camera" observable={camera.hasFrontCamera} />
      <Checkbox
        label="Live frames fail"
        observable={camera.isLiveFrameFailing}
      />
      <Checkbox label="Captures fail" observable={camera.isCaptureFailing} />
      <button onClick={() => camera.interruptRecording()}>Incoming call</button>
    </fieldset>
  );
};
