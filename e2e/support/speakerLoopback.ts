/** Runs in the page: gives it a microphone that hears only its own speaker, `delaySec` later. */
export function installSpeakerLoopback(delaySec) {
  const { connect } = AudioNode.prototype;
  let delay;
  let microphone;

  window.AudioContext = class extends AudioContext {
    constructor(options) {
      super(options);
      delay = new DelayNode(this, { delayTime: delaySec });
      microphone = this.createMediaStreamDestination();
      connect.call(delay, microphone);
    }
  };
  AudioNode.prototype.connect = function (target, ...otherArguments) {
    if (target instanceof AudioDestinationNode) connect.call(this, delay);
    return connect.call(this, target, ...otherArguments);
  };
  const { getUserMedia } = MediaDevices.prototype;
  MediaDevices.prototype.getUserMedia = async function (constraints) {
    return microphone?.stream.clone() ?? getUserMedia.call(this, constraints);
  };
}
