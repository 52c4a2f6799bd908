import type { EventEmitter } from 'node:events';
import type { ServerConfig } from '../config';
import type { Gazetteer } from '../gazetteer/gazetteer';
import type { Logger } from '../logger';
import { incrementMembershipVersion, lockLogHead, type LogHead } from '../models/logHead.model';
import type { Storage, TransactionalStorage } from '../models/storage';
import type { MailService } from './mail.service';

/** Commits made by this process. Other instances learn of them by polling the database. */
export interface CommitEvents {
  /** `syncedSessionId` received a push receipt, and so needs no notification. */
  logAppended: [head: LogHead, syncedSessionId: string | null];
  accessChanged: [];
}

export interface ServiceContext {
  config: ServerConfig;
  storage: TransactionalStorage;
  logger: Logger;
  mail: MailService;
  gazetteer: Gazetteer;
  commitEvents: EventEmitter<CommitEvents>;
  /** Epoch milliseconds. */
  getTime(): number;
}

/** Runs `operation` under the body lock and raises the body's `membershipVersion`. */
export async function changeMembership<Result>(
  context: ServiceContext,
  bodyId: string,
  operation: (transaction: Storage) => Promise<Result>,
): Promise<Result> {
  const result = await context.storage.runTransaction(async transaction => {
    await lockLogHead(transaction, bodyId);
    await incrementMembershipVersion(transaction, bodyId);
    return operation(transaction);
  });
  context.commitEvents.emit('accessChanged');
  return result;
}
