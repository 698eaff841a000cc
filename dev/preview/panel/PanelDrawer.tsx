import { type ReactElement, useState } from 'react';
import { createPortal } from 'react-dom';
import type { Preview } from '../Preview';
import { ControlPanel } from './ControlPanel';

/** At phone width the panel is behind a button in the middle of the status bar. */
export function PanelDrawer({ preview }: { preview: Preview }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return createPortal(
    <div className="panel-drawer">
      {isOpen && <ControlPanel preview={preview} />}
      <button
        className="panel-toggle"
        aria-label="Control panel"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      />
    </div>,
    document.body,
  );
}
