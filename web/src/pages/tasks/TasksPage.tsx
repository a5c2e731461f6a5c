import { Button, Tabs } from '@mantine/core';
import { mdiAccountSwitchOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { CreateButton } from '../../components/CreateButton';
import { Icon } from '../../components/Icon';
import { Page } from '../../components/Page';
import { useUrlParameters } from '../../hooks/useUrlParameters';
import { ImportButton } from '../../imports/ImportButton';
import { PlanList } from '../plans/PlanList';
import { WeekBoard } from './board/WeekBoard';
import { CreateTasksModal } from './forms/CreateTasksModal';
import { HandOverModal } from './forms/HandOverModal';
import { TaskList } from './list/TaskList';
import { TaskDrawer } from './TaskDrawer';
import classes from './TasksPage.module.css';

const VIEWS = ['list', 'week', 'plans'] as const;

export function TasksPage() {
  const { t } = useTranslation('tasks');
  const [parameters, setParameters] = useUrlParameters();

  const view = VIEWS.find((name) => name === parameters.view) ?? 'list';

  const actions = (
    <>
      <Button
        variant="default"
        leftSection={<Icon path={mdiAccountSwitchOutline} size={18} />}
        onClick={() => setParameters({ handover: '1' })}
      >
        {t('handOver.action')}
      </Button>
      <ImportButton kind="tasks" />
      <CreateButton label={t('create.action')} />
    </>
  );

  return (
    <Page title={t('title')} actions={actions} isFullHeight>
      <Tabs
        classNames={classes}
        value={view}
        keepMounted={false}
        onChange={(name) => setParameters({ view: name, page: null })}
      >
        <Tabs.List>
          {VIEWS.map((name) => (
            <Tabs.Tab key={name} value={name}>
              {t(`view.${name}`)}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel value="list">
          <TaskList />
        </Tabs.Panel>
        <Tabs.Panel value="week">
          <WeekBoard />
        </Tabs.Panel>
        <Tabs.Panel value="plans">
          <PlanList />
        </Tabs.Panel>
      </Tabs>
      {parameters.create && (
        <CreateTasksModal
          workerId={parameters.worker}
          outletId={parameters.outlet}
          onClose={() => setParameters({ create: null })}
        />
      )}
      {parameters.handover && (
        <HandOverModal
          workerId={parameters.worker}
          onClose={() => setParameters({ handover: null })}
        />
      )}
      {parameters.task && (
        <TaskDrawer taskId={parameters.task} onClose={() => setParameters({ task: null })} />
      )}
    </Page>
  );
}
