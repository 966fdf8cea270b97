import Dialog from './Dialog';

/** Asks before a destructive action. */
export default function ConfirmDialog({
  icon = 'trash-outline',
  confirmTitle = 'Delete',
  cancelTitle = 'Cancel',
  isBusy = false,
  onConfirm,
  onCancel,
  ...dialogProps
}) {
  return (
    <Dialog
      icon={icon}
      tone="danger"
      actions={[
        { title: cancelTitle, variant: 'secondary', isDisabled: isBusy, onPress: onCancel },
        { title: confirmTitle, variant: 'danger', isBusy, onPress: onConfirm },
      ]}
      onClose={isBusy ? undefined : onCancel}
      {...dialogProps}
    />
  );
}
