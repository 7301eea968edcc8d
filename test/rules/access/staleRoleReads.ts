import { doc, getDoc } from 'firebase/firestore/lite';

const buildReportRead = (preconditions) => ({
  preconditions,
  read: (db) => getDoc(doc(db, 'reports/aboutParty')),
});

/** Reads by actors whose profile has changed since their ID token was issued. */
export const STALE_ROLE_READS = [
  {
    description: 'a demoted moderator',
    actorName: 'moderator',
    request: buildReportRead({ 'users/moderator': { role: 'user' } }),
  },
  {
    description: 'a suspended moderator',
    actorName: 'moderator',
    request: buildReportRead({ 'users/moderator': { suspended: true } }),
  },
  {
    description: 'a moderator whose token lacks the role claim',
    actorName: 'stranger',
    request: buildReportRead({ 'users/stranger': { role: 'moderator' } }),
  },
];
