import type { Page } from '@playwright/test';
import { addDays, getDay } from '@shelfroute/core/days';
import { buildOrganisation } from '@shelfroute/dev/testing/builders';

import { AssignmentForm } from './AssignmentForm';
import { PanelShell } from './PanelShell';

interface NewTask {
  worker: string;
  /** An outlet's name, or with `isEveryMatch` a search that finds several. */
  outlet: string;
  isEveryMatch?: boolean;
  /** Step names as the form shows them. The default is Media. */
  steps?: string[];
  template?: string;
  instructions?: string;
  /** The organisation's time zone, when it is not that of `buildOrganisation`. */
  timeZone?: string;
}

export class TasksPage {
  readonly form;

  constructor(private readonly page: Page) {
    this.form = new AssignmentForm(page);
  }

  async open() {
    await new PanelShell(this.page).openSection('Tasks');
  }

  async openView(name: 'List' | 'Week' | 'Recurring plans') {
    await this.page.getByRole('tab', { name }).click();
  }

  async search(text: string) {
    await this.page.getByRole('searchbox').fill(text);
  }

  /** Returns the task or plan rows that contain `text`. */
  getRows(text: string) {
    return this.page.getByRole('row').filter({ hasText: text });
  }

  /** Fills in the New task form, due today and tomorrow, and leaves it open. */
  async fillTask(task: NewTask) {
    const { timeZone = buildOrganisation().time_zone, steps = ['Media'] } = task;
    await this.page.getByRole('button', { name: 'New task' }).click();
    await this.form.chooseOption('Worker', task.worker);
    await this.form.addOutlets(task.outlet, task.isEveryMatch);
    const today = getDay(Date.now(), timeZone);
    await this.form.setDay('Start date', today);
    // The form would refuse a deadline of today during the day's last minute.
    await this.form.setDay('End date', addDays(today, 1));
    await this.form.setTime('Start time', '00:00');
    await this.form.setTime('End time', '23:59');
    await this.form.setSteps(steps);
    if (task.template) await this.form.chooseOption('Template', task.template);
    await this.form.dialog.getByLabel('Instructions').fill(task.instructions ?? '');
  }

  async createTask(task: NewTask) {
    await this.fillTask(task);
    await this.form.submitAndClose();
  }

  /** Creates a weekly plan. `startDay` is `yyyy-MM-dd`. */
  async createPlan(plan: { worker: string; outlet: string; weekdays: string[]; startDay: string }) {
    await this.openView('Recurring plans');
    await this.page.getByRole('button', { name: 'New plan' }).click();
    await this.form.chooseOption('Worker', plan.worker);
    await this.form.addOutlets(plan.outlet);
    for (const weekday of plan.weekdays) {
      await this.form.dialog.getByText(weekday, { exact: true }).click();
    }
    await this.form.setDay('Starting', plan.startDay);
    await this.form.submitAndClose();
  }

  /** Hands over the two weeks from today. */
  async handOver(fromWorker: string, toWorker: string) {
    await this.page.getByRole('button', { name: 'Hand over' }).click();
    await this.form.chooseOption('From worker', fromWorker);
    await this.form.chooseOption('To worker', toWorker);
    await this.form.submitAndClose();
  }
}
