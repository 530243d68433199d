import {fireEvent, screen} from '@testing-library/react-native';

/** Jest has no layout engine, so every view that asks for its layout gets this one. */
export const VIEW_LAYOUT = {x: 0, y: 0, width: 390, height: 520};

const measuredViews = new WeakSet();

/** Lays out the views that have not been laid out yet, and returns their count. */
export const emitLayouts = () => {
  const views = screen.root.findAll(
    node =>
      typeof node.type === 'string' &&
      node.props.onLayout &&
      !measuredViews.has(node),
  );
  views.forEach(view => {
    measuredViews.add(view);
    fireEvent(view, 'layout', {nativeEvent: {layout: VIEW_LAYOUT}});
  });
  return views.length;
};
