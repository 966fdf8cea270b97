/** Records what is spoken, and emits recognition results on demand. */
export class FakeSpeech {
  isPermissionGranted = true;
  /** 'available', 'downloadable' or 'unavailable'. */
  recognitionSupport = 'available';
  utteranceDurationMs = 0;
  spokenTexts = [];
  listener = null;

  async requestPermission() {
    return this.isPermissionGranted;
  }

  async getRecognitionSupport() {
    return this.recognitionSupport;
  }

  async downloadRecognitionModel() {
    this.recognitionSupport = 'available';
  }

  async prepareOutput() {}

  async stopSpeaking() {}

  async speak(text) {
    this.spokenTexts.push(text);
    if (this.utteranceDurationMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, this.utteranceDurationMs));
    }
  }

  listen(_phrase, listener) {
    this.listener = listener;
    if (this.recognitionSupport !== 'available' || !this.isPermissionGranted) {
      Promise.resolve().then(() => this.endRecognition('service-not-allowed'));
    }
    return () => {
      if (this.listener === listener) {
        this.listener = null;
      }
    };
  }

  // The members below are not part of the service.

  get isListening() {
    return this.listener !== null;
  }

  emitTranscript(transcript, { isFinal = true } = {}) {
    this.listener?.onResult({ transcript, isFinal });
  }

  /** reason is 'ended' or an error code of expo-speech-recognition. */
  endRecognition(reason) {
    this.listener?.onEnd(reason);
  }
}
