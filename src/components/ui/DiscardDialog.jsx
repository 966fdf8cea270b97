import ConfirmDialog from './ConfirmDialog';

/** Takes the dialogProps of useDiscardGuard. */
export default function DiscardDialog({ isVisible, ...dialogProps }) {
  if (!isVisible) {
    return null;
  }
  return (
    <ConfirmDialog
      icon="create-outline"
      title="Discard your changes?"
      message="What you entered here isn’t saved yet."
      cancelTitle="Keep editing"
      confirmTitle="Discard"
      {...dialogProps}
    />
  );
}
