import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

const DATE_FORMAT = 'YYYY-MM-DD';
const TIME_FORMAT = 'HH:mm';
const INPUT_STYLE = {
  boxSizing: 'border-box',
  width: '100%',
  height: 56,
  padding: '0 16px',
  border: '1px solid gray',
  borderRadius: 14,
  font: '18px Outfit-SemiBold',
};

export function FakeDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  timeZone = moment.tz.guess(),
  isDark,
  accessibilityLabel,
  onChange,
}) {
  const formatInstant = (instant, format) => instant && moment.tz(instant, timeZone).format(format);
  const parts = {
    date: formatInstant(value, DATE_FORMAT),
    time: formatInstant(value, TIME_FORMAT),
  };
  const style = { ...INPUT_STYLE, colorScheme: isDark ? 'dark' : 'light' };

  function handleChange({ target }) {
    if (target.value) {
      const { date, time } = { ...parts, [mode]: target.value };
      onChange(moment.tz(`${date}T${time}`, timeZone).toDate());
    }
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={parts[mode]}
      min={formatInstant(minimumDate, DATE_FORMAT)}
      max={formatInstant(maximumDate, DATE_FORMAT)}
      onChange={handleChange}
      style={style}
    />
  );
}
