const MOVE_STEP_COUNT = 10;

export const getCenter = async locator => {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
};

/** Puts one finger on each of `startPoints`, with real touch events. */
export const startTouch = async (page, ...startPoints) => {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({...point, id})),
    });
  let currentPoints = startPoints;
  await dispatchTouch('touchStart', currentPoints);

  return {
    moveTo: async (...endPoints) => {
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const fraction = step / MOVE_STEP_COUNT;
        await dispatchTouch(
          'touchMove',
          currentPoints.map(({x, y}, index) => ({
            x: x + (endPoints[index].x - x) * fraction,
            y: y + (endPoints[index].y - y) * fraction,
          })),
        );
      }
      currentPoints = endPoints;
    },
    addFinger: async point => {
      currentPoints = [...currentPoints, point];
      await dispatchTouch('touchStart', currentPoints);
    },
    release: () => dispatchTouch('touchEnd', []),
  };
};

export const swipe = async (page, startPoint, endPoint) => {
  const touch = await startTouch(page, startPoint);
  await touch.moveTo(endPoint);
  await touch.release();
};
