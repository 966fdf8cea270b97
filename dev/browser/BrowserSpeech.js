import { FakeSpeech } from '../../test/FakeSpeech';

/** FakeSpeech that is also audible where the browser has a voice. */
export class BrowserSpeech extends FakeSpeech {
  utteranceDurationMs = 500;

  async stopSpeaking() {
    speechSynthesis.cancel();
  }

  async speak(text) {
    speechSynthesis.cancel();
    speechSynthesis.speak(new SpeechSynthesisUtterance(text));
    await super.speak(text);
  }
}
