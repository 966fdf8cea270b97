export const TRIGGER_OPTIONS = [
  { value: 'voice', label: 'Voice', icon: 'mic' },
  { value: 'stillness', label: 'Stillness', icon: 'body' },
  { value: 'timer', label: 'Timer', icon: 'timer' },
];
