import type { Account } from '../account';
import { publishLocale, receiveOrganisation, receiveUser } from './accountFeeds';
import { Feed, type RunFeed } from './Feed';
import { getOutletScope, receiveOwnOutlets, receiveRegionOutlets } from './outletFeeds';
import { receiveProducts } from './productFeed';
import { receiveTasks } from './taskFeed';
import { receiveLatestTemplates } from './templateFeed';
import { receiveReviewedVisits, receiveSubmittedVisits } from './visitFeeds';
import type { UserContext } from '../userContext';

/** A feed restarts when its `key` changes. */
type FeedDefinitions = Record<string, { run: RunFeed; key?: string }>;

function getFeedDefinitions(account: Account): FeedDefinitions {
  const memberFeeds: FeedDefinitions = {
    user: { run: receiveUser },
    organisation: { run: receiveOrganisation },
    locale: { run: publishLocale, key: account.locale },
  };
  if (account.user.role !== 'worker') return memberFeeds;
  return {
    ...memberFeeds,
    tasks: { run: receiveTasks },
    templates: { run: receiveLatestTemplates },
    products: { run: receiveProducts },
    regionOutlets: { run: receiveRegionOutlets, key: getOutletScope(account) },
    ownOutlets: { run: receiveOwnOutlets },
    submittedVisits: { run: receiveSubmittedVisits },
    reviewedVisits: { run: receiveReviewedVisits },
  };
}

/** Runs the feeds that the user's role and region call for. */
export class Receiver {
  private readonly running = new Map<string, { feed: Feed; key?: string }>();

  constructor(private readonly context: UserContext) {}

  /** Starts, restarts and stops feeds to match `account`. */
  update(account: Account): void {
    const definitions = getFeedDefinitions(account);
    for (const [name, { feed, key }] of this.running) {
      if (name in definitions && definitions[name]?.key === key) continue;
      feed.stop();
      this.running.delete(name);
    }
    for (const [name, { run, key }] of Object.entries(definitions)) {
      if (this.running.has(name)) continue;
      const feed = new Feed(this.context, name, run);
      this.running.set(name, { feed, key });
      feed.restart();
    }
  }

  retryNow(): void {
    this.running.forEach(({ feed }) => feed.retryNow());
  }

  stop(): void {
    this.running.forEach(({ feed }) => feed.stop());
    this.running.clear();
  }
}
