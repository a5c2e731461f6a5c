import type { Notifier } from '@shelfroute/mobile/types/dataDependencies';

export class FakeNotifier implements Notifier {
  readonly shownTitles: string[] = [];

  async requestPermission(): Promise<void> {}

  async show({ title }: { title: string }): Promise<void> {
    this.shownTitles.push(title);
  }
}
