import type { Messages } from '../en';

export const onboarding: Messages['onboarding'] = {
  headline: 'Wissen, was los ist.',
  headlineEmphasis: 'Von Fahrgästen.',
  openMap: 'Zur Karte',
};
