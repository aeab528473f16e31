import type { Context, Server } from './server';

export interface BlockChange {
  blockerId: string;
  blockedId: string;
  isBlocked: boolean;
}

/** An area's part of the server. Every hook must be safe to run twice. */
export interface Area {
  /** The callable and triggers to deploy, by name. */
  functions(server: Server): Record<string, unknown>;
  /** A timer that this area scheduled has fired. The deadline must be checked again. */
  onTimer?(context: Context, id: string): Promise<void>;
  /** Does whatever is overdue, since a timer can be lost. */
  sweep?(context: Context): Promise<void>;
  /** Runs after a block or its removal is stored. */
  onBlockChange?(context: Context, change: BlockChange): Promise<void>;
  /** Removes what this area holds of a deleted account. */
  eraseMember?(context: Context, uid: string): Promise<void>;
}
