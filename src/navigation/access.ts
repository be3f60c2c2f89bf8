/** Where the user stands. `unknown` is a session whose account has not been read yet. */
export type Standing = 'signed-out' | 'unknown' | 'onboarding' | 'member';

export type Verdict = 'show' | 'wait' | 'to-entrance' | 'to-onboarding' | 'to-app';

const ENTRANCE = ['welcome', 'sign-in'];

/** What to do with a route, named by its first segment. A route is closed unless it is named here. */
export function verdictFor(segment: string, standing: Standing): Verdict {
  const isEntrance = ENTRANCE.includes(segment);
  switch (standing) {
    case 'signed-out':
      return isEntrance ? 'show' : 'to-entrance';
    case 'unknown':
      return isEntrance ? 'show' : 'wait';
    case 'onboarding':
      return segment === 'onboarding' ? 'show' : 'to-onboarding';
    case 'member':
      return isEntrance || segment === 'index' ? 'to-app' : 'show';
  }
}
