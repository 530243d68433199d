import {render} from '@testing-library/react-native';
import {createRef} from 'react';
import Video from 'react-native-video';
import {VideoPlayer} from './VideoPlayer';

jest.mock('react-native-video', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  ViewType: {TEXTURE: 0},
}));

const getVideoProps = () => Video.mock.lastCall[0];

describe('VideoPlayer', () => {
  it('shows the whole picture', () => {
    render(<VideoPlayer uri="file:///a.mp4" isPaused />);

    expect(getVideoProps()).toMatchObject({
      source: {uri: 'file:///a.mp4'},
      paused: true,
      resizeMode: 'contain',
    });
  });

  it('reports progress in milliseconds', () => {
    const onProgress = jest.fn();
    render(<VideoPlayer uri="file:///a.mp4" onProgress={onProgress} />);

    getVideoProps().onProgress({currentTime: 1.5});

    expect(onProgress).toHaveBeenCalledWith(1500);
  });

  it('seeks in seconds with no tolerance', () => {
    const ref = createRef();
    render(<VideoPlayer ref={ref} uri="file:///a.mp4" />);
    const seek = jest.fn();
    getVideoProps().ref.current = {seek};

    ref.current.seekTo(2500);

    expect(seek).toHaveBeenCalledWith(2.5, 0);
  });
});
