/** The role, state and label of a row or tile. `isSelected` is undefined outside Delete mode. */
export function getEntryAccessibility({ texts, isSelected }) {
  return {
    role: isSelected === undefined ? 'button' : 'checkbox',
    'aria-checked': isSelected,
    'aria-label': texts.filter(Boolean).join(', '),
  };
}
