export const onboarding = {
  headline: 'Know what’s ahead,',
  headlineEmphasis: 'from fellow riders.',
  openMap: 'Open the map',
};
