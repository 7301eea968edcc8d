import { findAddresses } from './findAddresses';
import { findPhones } from './findPhones';
import { plainText, type Span, withoutOverlaps } from './plainText';

export interface ContactDetail {
  kind: 'phone' | 'email' | 'link';
  /** As it was typed. */
  text: string;
}

interface Watch {
  brand?: string;
  /** Excuses nothing, since a seller can type a phone number there. The brand's shapes decide. */
  reference?: string | null;
}

const ofKind = (kind: ContactDetail['kind'], spans: Span[]) =>
  spans.map((span) => ({ ...span, kind }));

/** The phone numbers, emails and links in a public text, in reading order. */
export function findContactDetails(text: string, { brand = '' }: Watch = {}): ContactDetail[] {
  const source = plainText(text);
  const { emails, links } = findAddresses(source);
  return withoutOverlaps([
    ...ofKind('email', emails),
    ...ofKind('link', links),
    ...ofKind('phone', findPhones(source.plain, plainText(brand).plain)),
  ]).map((found) => ({ kind: found.kind, text: source.asTyped(found) }));
}
