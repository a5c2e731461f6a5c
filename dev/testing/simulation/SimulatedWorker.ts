import { randomUUID } from 'node:crypto';

import { getErrorCode } from '@shelfroute/core/errors';
import { listOpenVisits } from '@shelfroute/mobile/database/visits';
import { saveCensusOutlet } from '@shelfroute/mobile/services/census';
import { setFacadePhoto } from '@shelfroute/mobile/services/censusDraft';
import { finishAsNotPossible, finishVisit } from '@shelfroute/mobile/services/visits/finishVisit';
import { startVisit } from '@shelfroute/mobile/services/visits/startVisit';
import {
  editVisit,
  setAnswer,
  setOrderQuantity,
  setStockQuantity,
} from '@shelfroute/mobile/services/visits/visitEdits';
import { addMedia } from '@shelfroute/mobile/services/visits/visitMedia';

import { buildCensusOutlet, buildProduct, buildQuestion } from '../builders';
import type { VisitEntries, WorkerAction } from './actions';
import type { SimulatedPhone } from './SimulatedPhone';
import type { SimulatedServer } from './SimulatedServer';

interface Photo {
  id: string;
  visitId: string;
  content: string;
}

/** Uses the phone, and keeps its own record of all the work that the app confirmed as saved. */
export class SimulatedWorker {
  readonly finishedVisits = new Map<string, VisitEntries>();
  readonly photos: Photo[] = [];
  readonly facadeContentsByOutletId = new Map<string, string>();

  constructor(
    private readonly phone: SimulatedPhone,
    private readonly server: SimulatedServer,
  ) {}

  async perform(action: WorkerAction): Promise<void> {
    switch (action.type) {
      case 'start':
        return void (await this.startTask(action.taskIndex));
      case 'startAtNewOutlet':
        return this.startAtNewOutlet();
      case 'finish': {
        const [openVisit] = await this.phone.context.database.read(listOpenVisits);
        const visitId = openVisit?.id ?? (await this.startTask(action.taskIndex));
        if (visitId) await this.finish(visitId, action.entries);
      }
    }
  }

  /** Returns null for a task that the phone knows to be submitted or withdrawn. */
  private async startTask(taskIndex: number): Promise<string | null> {
    try {
      return await startVisit(this.phone.context, { taskId: this.server.taskIds[taskIndex] ?? '' });
    } catch (error) {
      if (getErrorCode(error) === 'task_not_startable') return null;
      throw error;
    }
  }

  private async startAtNewOutlet(): Promise<void> {
    const { context, hardware } = this.phone;
    const content = randomUUID();
    await setFacadePhoto(context, await hardware.capturePhoto(content));
    const outletId = await saveCensusOutlet(context, buildCensusOutlet());
    this.facadeContentsByOutletId.set(outletId, content);
    await startVisit(context, {
      outletId,
      steps: ['questionnaire', 'media', 'stock', 'order'],
      templateId: this.server.template.template_id,
    });
  }

  private async finish(visitId: string, entries: VisitEntries): Promise<void> {
    const { context, hardware } = this.phone;
    await editVisit(context, visitId, setAnswer(buildQuestion().id, entries.answer));
    await editVisit(context, visitId, setStockQuantity(buildProduct(), entries.stockQuantity));
    await editVisit(context, visitId, setOrderQuantity(buildProduct(), entries.orderQuantity));
    for (let index = 0; index < entries.photoCount; index += 1) {
      const content = randomUUID();
      const { id } = await addMedia(context, visitId, await hardware.capturePhoto(content));
      this.photos.push({ id, visitId, content });
    }
    if (entries.isPossible) await finishVisit(context, visitId);
    else await finishAsNotPossible(context, visitId, { reason: 'closed', comment: '' });
    this.finishedVisits.set(visitId, entries);
  }
}
