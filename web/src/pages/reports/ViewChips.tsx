import { useTranslation } from 'react-i18next';

import { FilterChips } from '../../components/FilterChips';
import { useUrlParameters } from '../../hooks/useUrlParameters';

type View = 'totals' | 'visits' | 'products' | 'outlets' | 'cases';

/** Chooses one of a report's `views` through the `view` URL parameter. */
export function ViewChips({ views, value }: { views: readonly View[]; value: View }) {
  const { t } = useTranslation('reports');
  const [, setParameters] = useUrlParameters();
  return (
    <FilterChips
      label={t('view.label')}
      options={views.map((view) => ({ value: view, label: t(`view.${view}`) }))}
      value={value}
      onChange={(view) => setParameters({ view, sort: null, direction: null })}
    />
  );
}
