import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { colors, radii, sizes, spacing, typography } from '../../src/global/theme.js';

const INPUT_STYLE = {
  height: sizes.touchTarget,
  padding: `0 ${spacing.small}px`,
  border: 0,
  borderRadius: radii.pill,
  background: colors.actionTint,
  color: colors.actionText,
  fontFamily: typography.count.fontFamily,
  fontSize: typography.count.fontSize,
};

/** The stand-in for `src/services/DateTimeInput.js`. */
export function PreviewDateTimeInput({ mode, label, value, onChange }) {
  const parts = { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') };

  function handleChange({ target }) {
    const { date, time } = { ...parts, [mode]: target.value };
    const nextValue = new Date(`${date}T${time}`);
    if (isValid(nextValue)) onChange(nextValue);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={parts[mode]}
      onChange={handleChange}
      style={INPUT_STYLE}
    />
  );
}
