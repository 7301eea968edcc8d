import type { Request, Response } from 'express';
import type { ZodType } from 'zod';
import type { User } from '@/domain/account/types';
import type { CallInput, CallName, CallResult } from '@/domain/api/calls';
import type { Server } from './server';

/** What the ID token says. It can be an hour out of date. */
export interface Identity {
  id: string;
  email: string | null;
  emailConfirmed: boolean;
  roleClaim: unknown;
  signedInAt: Date;
}

/** Who may call, and what the handler learns about them. */
export interface Callers {
  anyone: null;
  /** Holds a token; may have no profile yet. */
  signedIn: Identity;
  /** Has a profile and isn't suspended. */
  member: User & Pick<Identity, 'signedInAt'>;
  /** A member whose token and profile both say so. */
  moderator: Callers['member'];
}

export interface Callable<Name extends CallName, Access extends keyof Callers = 'member'> {
  access: Access;
  input: ZodType<CallInput<Name>>;
  run(server: Server, caller: Callers[Access], input: CallInput<Name>): Promise<CallResult<Name>>;
}

/**
 * Work that follows a write. Events arrive late, twice and out of order, so `run` is told only
 * which document changed and has to read it again.
 */
export interface Trigger<Document = unknown, Param extends string = 'id'> {
  /** Such as `listings/{id}`. */
  document: string;
  /** Skips writes that can't matter. Null is a document that doesn't exist. */
  when(before: Document | null, after: Document | null): boolean;
  run(server: Server, params: Record<Param, string>): Promise<unknown>;
}

export interface Job {
  /** In Cloud Scheduler's words, by Israel's clock: `every 5 minutes`, `every day 00:05`. */
  schedule: string;
  run(server: Server): Promise<unknown>;
}

export type Page = (server: Server, request: Request, response: Response) => Promise<void>;

/** One area's functions, by the names under which they are deployed. */
export interface Area {
  callables?: { [Name in CallName]?: Callable<Name, keyof Callers> };
  triggers?: Record<string, Trigger<unknown, never>>;
  jobs?: Record<string, Job>;
  pages?: Record<string, Page>;
}
