import type { en } from './en';

export type Messages = typeof en;

type Singular<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

type Paths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? Singular<Key>
    : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageKey = Paths<Messages>;

export type ErrorCode = Extract<MessageKey, `${string}.errors.${string}`>;

/** Hebrew has a form for two, so each plural needs `_two` as well. */
type WithDual<Tree> = {
  [
    Key in keyof Tree as Key extends `${infer Base}_other` ? Key | `${Base}_two` : Key
  ]: Tree[Key] extends string ? string : WithDual<Tree[Key]>;
};

export type Hebrew<Area extends keyof Messages> = WithDual<Messages[Area]>;

export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;
