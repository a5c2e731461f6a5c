import { Button } from '@mantine/core';
import { mdiPlus } from '@mdi/js';

import { useUrlParameters } from '../hooks/useUrlParameters';
import { Icon } from './Icon';

/** Sets the `create` URL parameter, for which the page shows its form. */
export function CreateButton({ label, icon = mdiPlus }: { label: string; icon?: string }) {
  const [, setParameters] = useUrlParameters();
  return (
    <Button
      leftSection={<Icon path={icon} size={18} />}
      onClick={() => setParameters({ create: '1' })}
    >
      {label}
    </Button>
  );
}
