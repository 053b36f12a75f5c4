const STEPS = 20;

/** Moves real fingers in Chromium. Each is { from: [x, y], to: [x, y] }; `pause` runs after each move. */
exports.moveFingers = async (cdp, fingers, pause) => {
  const at = (share) =>
    fingers.map(({ from, to }, id) => ({
      id,
      x: from[0] + (to[0] - from[0]) * share,
      y: from[1] + (to[1] - from[1]) * share,
    }));
  await cdp.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let step = 1; step <= STEPS; step += 1) {
    await cdp.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: at(step / STEPS),
    });
    await pause(step);
  }
  // Lifting a moving finger starts a fling, and Chromium spends the next tap on stopping it.
  await new Promise((resolve) => setTimeout(resolve, 150));
  await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
};
