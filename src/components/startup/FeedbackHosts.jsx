import OverlayHost from '../ui/OverlayHost';
import ToastHost from '../ui/ToastHost';

/** Stacks toasts above dialogs and sheets, and those above children. */
export default function FeedbackHosts({ children }) {
  return (
    <ToastHost>
      <OverlayHost>{children}</OverlayHost>
    </ToastHost>
  );
}
