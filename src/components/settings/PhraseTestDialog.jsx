import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { testPhrase } from '../../lib/capture/phraseTest';
import Dialog from '../ui/Dialog';
import PermissionDialog from '../ui/PermissionDialog';

const RESULT_TEXTS = {
  heard: {
    icon: 'checkmark',
    tone: 'success',
    title: 'Heard it',
    message: 'That phrase will start each pose.',
  },
  missed: {
    icon: 'ear-outline',
    tone: 'warning',
    title: 'Didn’t catch that',
    message: 'Speak up, or pick two or three everyday words.',
  },
  unavailable: {
    icon: 'mic-off-outline',
    tone: 'warning',
    title: 'Voice isn’t available',
    message: 'This phone can’t listen offline right now. Stillness and the timer still work.',
  },
};

/** Listens for phrase while mounted. */
export default function PhraseTestDialog({ phrase, onClose }) {
  const services = useServices();
  const [result, setResult] = useState(null);
  const isListening = result === null;

  useEffect(() => {
    if (!isListening) {
      return undefined;
    }
    const controller = new AbortController();
    testPhrase(services, { phrase, signal: controller.signal }).then(setResult);
    return () => controller.abort();
  }, [isListening, phrase, services]);

  if (isListening) {
    return (
      <Dialog
        icon="mic"
        title={`Say “${phrase}”`}
        message="Try it from where you pose."
        actions={[{ title: 'Cancel', variant: 'secondary', onPress: onClose }]}
        onClose={onClose}
      />
    );
  }
  if (result === 'denied') {
    return (
      <PermissionDialog
        icon="mic-off-outline"
        title="Microphone is off"
        message="Allow the microphone in Settings to try your phrase."
        onClose={onClose}
      />
    );
  }
  const actions = [
    { title: 'Try again', variant: 'secondary', onPress: () => setResult(null) },
    { title: 'Done', onPress: onClose },
  ];
  return <Dialog {...RESULT_TEXTS[result]} actions={actions} onClose={onClose} />;
}
