import type { Messages } from '../en';

export const onboarding: Messages['onboarding'] = {
  headline: 'Entérate antes,',
  headlineEmphasis: 'por otros viajeros.',
  openMap: 'Abrir el mapa',
};
