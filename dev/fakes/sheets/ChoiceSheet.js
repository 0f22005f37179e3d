import { Sheet } from './Sheet';

/** Closes with the `value` of the chosen `{ value, label }`, or with null. */
export function ChoiceSheet({ title, message, text, choices, onClose }) {
  return (
    <Sheet title={title} onCancel={() => onClose(null)}>
      <p>{message}</p>
      <div className="sheet-group">
        {choices.map(({ value, label }) => (
          <button
            key={label}
            className="sheet-row action"
            onClick={() => onClose(value)}
          >
            {label}
          </button>
        ))}
      </div>
      {text && (
        <pre className="sheet-group" tabIndex={0}>
          {text}
        </pre>
      )}
    </Sheet>
  );
}
