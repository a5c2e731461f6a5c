import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiTrayArrowUp } from '@mdi/js';
import type { ImportKind } from '@shelfroute/importers/kinds/formats';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../components/Icon';

const ImportDialog = lazy(async () => ({ default: (await import('./ImportDialog')).ImportDialog }));

/** Owns the dialog, so it must stay mounted while records arrive: do not put it in an empty state. */
export function ImportButton({ kind }: { kind: ImportKind }) {
  const { t } = useTranslation('imports');
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <Button
        variant="default"
        leftSection={<Icon path={mdiTrayArrowUp} size={18} />}
        onClick={open}
      >
        {t('open')}
      </Button>
      <Suspense>{isOpen && <ImportDialog kind={kind} onClose={close} />}</Suspense>
    </>
  );
}
