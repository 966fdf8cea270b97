import Dialog from './Dialog';

/** Explains a problem, with OK as its only action. */
export default function NoticeDialog({ icon = 'alert-circle-outline', onClose, ...dialogProps }) {
  return (
    <Dialog
      icon={icon}
      tone="warning"
      actions={[{ title: 'OK', onPress: onClose }]}
      onClose={onClose}
      {...dialogProps}
    />
  );
}
