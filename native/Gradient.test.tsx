import {render, screen} from '@testing-library/react-native';
import {Gradient} from './Gradient';

const renderGradient = props => {
  render(<Gradient colors={['#000000', '#FFFFFF']} {...props} />);
  return screen.toJSON().props;
};

describe('Gradient', () => {
  it('runs from top to bottom by default', () => {
    expect(renderGradient()).toMatchObject({
      startPoint: {x: 0, y: 0},
      endPoint: {x: 0, y: 1},
    });
  });

  it('runs from left to right when isHorizontal', () => {
    expect(renderGradient({isHorizontal: true}).endPoint).toEqual({x: 1, y: 0});
  });

  it('ignores touches', () => {
    expect(renderGradient().pointerEvents).toBe('none');
  });
});
