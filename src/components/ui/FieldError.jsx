import AppText from './AppText';

export default function FieldError({ message }) {
  if (!message) {
    return null;
  }
  return (
    <AppText variant="caption" tone="danger" role="alert">
      {message}
    </AppText>
  );
}
