import { useEffect, useRef } from 'react';
import { createRoot } from 'react-dom/client';
import { useColorScheme } from 'react-native';

/** Renders `Component` above the app, and resolves with the value that it passes to `onClose`. */
export function showSheet(Component, props) {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  return new Promise(resolve => {
    function handleClose(answer) {
      root.unmount();
      container.remove();
      resolve(answer);
    }
    root.render(<Component {...props} onClose={handleClose} />);
  });
}

/** A fake system dialog. `confirmButton` is `{ label, onClick, disabled }`. */
export function Sheet({ title, isTall, confirmButton, onCancel, children }) {
  const dialogRef = useRef(null);
  const colorScheme = useColorScheme();
  useEffect(() => dialogRef.current.showModal(), []);

  return (
    <dialog
      ref={dialogRef}
      className={`sheet ${colorScheme} ${isTall ? 'tall' : ''}`}
      aria-label={title}
      onClose={onCancel}
    >
      <div className="sheet-header">
        <button onClick={onCancel}>Cancel</button>
        <h2>{title}</h2>
        {confirmButton && (
          <button
            className="confirm"
            disabled={confirmButton.disabled}
            onClick={confirmButton.onClick}
          >
            {confirmButton.label}
          </button>
        )}
      </div>
      <div className="sheet-body">{children}</div>
    </dialog>
  );
}
