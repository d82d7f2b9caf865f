import { Modal } from 'react-native';
import type { SheetLayerProps } from './SheetLayer';

/** In a browser, Modal traps and returns the focus, and takes Escape. */
export const SheetLayer = ({ title, onClose, children }: SheetLayerProps) => (
  <Modal transparent aria-label={title} onRequestClose={onClose}>
    {children}
  </Modal>
);
