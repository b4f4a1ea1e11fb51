import { useEffect, useRef, useState, type CSSProperties, type ReactElement } from 'react';

import type { DatePickerProps } from '../../src/services/types';

export function BrowserDatePicker({ value, onSelect, onCancel }: DatePickerProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [selectedDate, setSelectedDate] = useState(value);

  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog ref={dialogRef} aria-label="Select date" onCancel={onCancel} style={styles.dialog}>
      <form action={() => onSelect(selectedDate)} style={styles.form}>
        <input
          type="date"
          aria-label="Date"
          required
          max="9999-12-31"
          value={selectedDate}
          onChange={(event) => setSelectedDate(event.target.value)}
          style={styles.input}
        />
        <button type="button" onClick={onCancel} style={styles.button}>
          Cancel
        </button>
        <button type="submit" style={styles.button}>
          Done
        </button>
      </form>
    </dialog>
  );
}

const styles = {
  dialog: { border: 0, borderRadius: 20, padding: 20 },
  form: { display: 'grid', gridTemplateColumns: '104px 104px', gap: 12 },
  input: { gridColumn: '1 / -1', height: 48, padding: '0 12px', font: 'inherit' },
  button: { height: 48, border: 0, borderRadius: 12, font: 'inherit' },
} satisfies Record<string, CSSProperties>;
