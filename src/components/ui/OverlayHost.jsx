import { PortalProvider } from '@gorhom/portal';
import { useCallback, useState } from 'react';
import { OverlayContext } from '../../context/OverlayContext';
import Stack from './Stack';

/** Draws each Overlay above children, and hides children from screen readers meanwhile. */
export default function OverlayHost({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  const registerOverlay = useCallback(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, []);

  return (
    <OverlayContext value={registerOverlay}>
      <PortalProvider>
        <Stack isFilling collapsable={false} aria-hidden={overlayCount > 0}>
          {children}
        </Stack>
      </PortalProvider>
    </OverlayContext>
  );
}
