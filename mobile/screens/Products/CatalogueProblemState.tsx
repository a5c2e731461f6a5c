import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/base/States';
import type { CatalogueProblem } from '../../services/catalogue';

const ICONS = {
  notDownloaded: 'cloud-download-outline',
  noProducts: 'package-variant-remove',
  noPrices: 'tag-off-outline',
} as const;

interface Props {
  visitId: string;
  problem: CatalogueProblem;
}

/** Finish requires a line in the step, so the visit either stays open or is reported. */
export function CatalogueProblemState({ visitId, problem }: Props) {
  const { t } = useTranslation('visit');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={ICONS[problem]}
      tone="warning"
      title={t(`catalogue.${problem}.title`)}
      message={t(`catalogue.${problem}.message`)}
      action={{
        label: t('notPossible.title'),
        onPress: () => navigation.navigate('NotPossible', { visitId }),
      }}
    />
  );
}
