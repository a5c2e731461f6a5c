import { Group, Tooltip } from '@mantine/core';
import {
  mdiCameraOutline,
  mdiCartOutline,
  mdiClipboardTextOutline,
  mdiPackageVariantClosed,
} from '@mdi/js';
import { TASK_STEPS, type TaskStep } from '@shelfroute/core/records/task';

import { Icon } from '../../components/Icon';
import { useTaskText } from './useTaskText';

const STEP_ICONS: Record<TaskStep, string> = {
  questionnaire: mdiClipboardTextOutline,
  media: mdiCameraOutline,
  stock: mdiPackageVariantClosed,
  order: mdiCartOutline,
};

export function StepIcons({ steps }: { steps: readonly TaskStep[] }) {
  const label = useTaskText().formatSteps(steps);
  return (
    <Tooltip label={label}>
      <Group role="img" aria-label={label} c="dimmed" gap={6} w="fit-content" wrap="nowrap">
        {TASK_STEPS.filter((step) => steps.includes(step)).map((step) => (
          <Icon key={step} path={STEP_ICONS[step]} size={18} />
        ))}
      </Group>
    </Tooltip>
  );
}
