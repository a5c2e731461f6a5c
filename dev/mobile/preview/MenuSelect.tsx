interface MenuSelectProps<Option extends string> {
  label: string;
  options: readonly Option[];
  /** Undefined when the present state matches no option. */
  value: Option | undefined;
  onChange: (option: Option) => void;
}

export function MenuSelect<Option extends string>(props: MenuSelectProps<Option>) {
  const { label, options, value, onChange } = props;
  return (
    <label style={{ display: 'flex', justifyContent: 'space-between', gap: 8 }}>
      {label}
      <select
        style={{ width: 150 }}
        value={value ?? ''}
        onChange={({ target }) => onChange(target.value as Option)}
      >
        <option value="" hidden />
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
