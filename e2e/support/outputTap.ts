/** Runs on the audio thread: reports each burst of sound that follows silence. */
function defineOnsetProcessor() {
  const ONSET_LEVEL = 0.02;
  const SILENCE_FRAME_COUNT = 0.03 * sampleRate;

  class OnsetProcessor extends AudioWorkletProcessor {
    process([[samples = new Float32Array(128)]]) {
      samples.forEach((value, index) => this.processSample(Math.abs(value), currentFrame + index));
      return true;
    }

    processSample(level, frame) {
      if (level >= ONSET_LEVEL) {
        this.onset ??= { timeSec: frame / sampleRate, peakLevel: 0 };
        this.onset.peakLevel = Math.max(this.onset.peakLevel, level);
        this.lastAudibleFrame = frame;
      } else if (this.onset && frame - this.lastAudibleFrame > SILENCE_FRAME_COUNT) {
        this.port.postMessage(this.onset);
        this.onset = null;
      }
    }
  }
  registerProcessor("onsets", OnsetProcessor);
}

/** Runs in the page: copies whatever the app sends to the speaker into the onset processor. */
function installOutputTap(processorSource) {
  const { connect } = AudioNode.prototype;

  window.AudioContext = class extends AudioContext {
    constructor(options) {
      super(options);
      this.tapInput = this.createGain();
      const moduleUrl = URL.createObjectURL(
        new Blob([processorSource], { type: "text/javascript" }),
      );
      void this.audioWorklet.addModule(moduleUrl).then(() => {
        const processor = new AudioWorkletNode(this, "onsets", { numberOfOutputs: 0 });
        window.renderedOnsets = [];
        processor.port.onmessage = ({ data }) => window.renderedOnsets.push(data);
        connect.call(this.tapInput, processor);
      });
    }
  };

  AudioNode.prototype.connect = function (destination, ...otherArguments) {
    if (destination === this.context.destination) connect.call(this, this.context.tapInput);
    return connect.call(this, destination, ...otherArguments);
  };
}

/** Opens `path` and waits until the sound that the app renders is being observed. */
export async function openWithOutputTap(page, path) {
  await page.addInitScript(installOutputTap, `(${defineOnsetProcessor})()`);
  await page.goto(path);
  await page.waitForFunction(() => window.renderedOnsets);
}

/** Waits for `durationSec` of sound and returns its onsets, timed from the first. */
export async function recordOnsets(page, durationSec) {
  await page.waitForFunction(
    (minSec) => window.renderedOnsets.at(-1)?.timeSec - window.renderedOnsets[0]?.timeSec >= minSec,
    durationSec,
    { polling: 250, timeout: 0 },
  );
  const onsets = await page.evaluate(() => window.renderedOnsets);
  return onsets
    .map((onset) => ({ ...onset, timeSec: onset.timeSec - onsets[0].timeSec }))
    .filter(({ timeSec }) => timeSec < durationSec);
}
