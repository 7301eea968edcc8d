import type { Request, Response } from 'express';
import type { ZodType } from 'zod';
import type { User } from '@/domain/account/types';
import type { CallInput, CallName, CallResult } from '@/domain/api/calls';
import type { Server } from './server';

/** Claims from the ID token, which can be up to an hour old. */
export interface Identity {
  id: string;
  email: string | null;
  emailConfirmed: boolean;
  roleClaim: unknown;
  signedInAt: Date;
}

/** Maps each access level to the `caller` argument of the handler. */
export interface Callers {
  anyone: null;
  /** Authenticated, possibly without a profile. */
  signedIn: Identity;
  /** Has a profile and is not suspended. */
  member: User & Pick<Identity, 'signedInAt'>;
  /** A member with the moderator role in both the token and the profile. */
  moderator: Callers['member'];
}

export interface Callable<Name extends CallName, Access extends keyof Callers = 'member'> {
  access: Access;
  input: ZodType<CallInput<Name>>;
  run(server: Server, caller: Callers[Access], input: CallInput<Name>): Promise<CallResult<Name>>;
}

/**
 * Firestore write trigger. Events can be late, duplicated and reordered, so `run` receives only the
 * path parameters and must read the document again.
 */
export interface Trigger<Document = unknown, Param extends string = 'id'> {
  /** Path pattern, such as `listings/{id}`. */
  document: string;
  /** Returns false for irrelevant writes. Null denotes a missing document. */
  when(before: Document | null, after: Document | null): boolean;
  run(server: Server, params: Record<Param, string>): Promise<unknown>;
}

export interface Job {
  /** Cloud Scheduler syntax in Asia/Jerusalem time: `every 5 minutes`, `every day 00:05`. */
  schedule: string;
  run(server: Server): Promise<unknown>;
}

export type Page = (server: Server, request: Request, response: Response) => Promise<void>;

/** The functions of one area, keyed by deployed name. */
export interface Area {
  callables?: { [Name in CallName]?: Callable<Name, keyof Callers> };
  triggers?: Record<string, Trigger<unknown, never>>;
  jobs?: Record<string, Job>;
  pages?: Record<string, Page>;
}
