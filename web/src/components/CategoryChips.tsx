import { useFormatters } from '../hooks/useFormatters';
import { useUrlParameters } from '../hooks/useUrlParameters';
import { FilterChips } from './FilterChips';

interface CategoryChipsProps<Category> {
  label: string;
  categories: readonly Category[];
  value: Category;
  getLabel: (category: Category) => string;
  getCount: (category: Category) => number | undefined;
}

/** Switches between the lists of a page, which the `status` URL parameter selects. */
export function CategoryChips<Category extends string>(props: CategoryChipsProps<Category>) {
  const { formatNumber } = useFormatters();
  const [, setParameters] = useUrlParameters();
  const options = props.categories.map((value) => {
    const count = props.getCount(value);
    return { value, label: props.getLabel(value), count: count && formatNumber(count) };
  });

  return (
    <FilterChips
      label={props.label}
      value={props.value}
      options={options}
      onChange={(status) => setParameters({ status })}
    />
  );
}
