import { createContext } from 'react';

/** Holds registerOverlay(), which returns the function that unregisters the overlay. */
export const OverlayContext = createContext(null);
