import moment from 'moment';
import { useState } from 'react';
import { createPortal } from 'react-dom';
import { Sheet } from './Sheet';

function DateSheet({ date, onConfirm, onCancel }) {
  const [text, setText] = useState(moment(date).format(moment.HTML5_FMT.DATE));
  const selectedDate = moment(text, moment.HTML5_FMT.DATE, true);
  return (
    <Sheet
      title="Choose a date"
      confirmButton={{
        label: 'Done',
        disabled: !selectedDate.isValid(),
        onClick: () => onConfirm(selectedDate.toDate()),
      }}
      onCancel={() => onCancel()}
    >
      <div className="sheet-group">
        <label className="sheet-row">
          <span className="sheet-row-text">Date</span>
          <input
            type="date"
            value={text}
            onChange={event => setText(event.target.value)}
          />
        </label>
      </div>
    </Sheet>
  );
}

export function DatePicker({ isVisible, ...sheetProps }) {
  return isVisible
    ? createPortal(<DateSheet {...sheetProps} />, document.body)
    : null;
}
