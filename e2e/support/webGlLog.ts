/** Runs in the page: observes WebGL, counting frames, draw calls and GPU objects. */
export function installWebGlLog() {
  const log = { frameCount: 0, maxDrawCallCount: 0, liveObjectCount: 0 };
  const { prototype } = WebGL2RenderingContext;
  let drawCallCount = 0;
  window.webGlLog = log;

  function observeMethod(name, onCall) {
    const method = prototype[name];
    prototype[name] = function (...callArguments) {
      onCall();
      return method.apply(this, callArguments);
    };
  }

  observeMethod("clear", () => {
    log.frameCount++;
    drawCallCount = 0;
  });
  for (const name of Object.keys(prototype)) {
    if (name.startsWith("create")) observeMethod(name, () => log.liveObjectCount++);
    if (name.startsWith("delete")) observeMethod(name, () => log.liveObjectCount--);
    if (/^draw(Arrays|Elements|RangeElements)/.test(name)) {
      observeMethod(name, () => {
        drawCallCount++;
        log.maxDrawCallCount = Math.max(log.maxDrawCallCount, drawCallCount);
      });
    }
  }

  // Keeps the last frame readable after the browser has presented it.
  const { getContext } = HTMLCanvasElement.prototype;
  HTMLCanvasElement.prototype.getContext = function (type, options) {
    return getContext.call(this, type, { ...options, preserveDrawingBuffer: true });
  };
}

export function getWebGlLog(page) {
  return page.evaluate(() => window.webGlLog);
}

/** Summarises the canvas: how much of it is covered, the centre of that, and a checksum. */
export function measureCanvas(page) {
  return page.locator("canvas").evaluate((canvas) => {
    const { width, height } = canvas;
    const context = new OffscreenCanvas(width, height).getContext("2d");
    context.drawImage(canvas, 0, 0);
    const { data } = context.getImageData(0, 0, width, height);
    const sums = { alpha: 0, x: 0, y: 0, green: 0 };
    for (let index = 0; index < width * height; index++) {
      const alpha = data[index * 4 + 3] / 255;
      sums.alpha += alpha;
      sums.x += (alpha * ((index % width) + 0.5)) / width;
      sums.y += (alpha * index) / width / height;
      sums.green += data[index * 4 + 1];
    }
    return {
      coverage: sums.alpha / (width * height),
      centerX: sums.x / sums.alpha,
      centerY: sums.y / sums.alpha,
      checksum: sums.green,
    };
  });
}

/** Returns how many frames WebGL draws during the next `displayFrameCount` display frames. */
export function countDrawnFrames(page, displayFrameCount) {
  return page.evaluate(async (count) => {
    const initialCount = window.webGlLog.frameCount;
    for (let index = 0; index < count; index++) await new Promise(requestAnimationFrame);
    return window.webGlLog.frameCount - initialCount;
  }, displayFrameCount);
}
