import type { Messages } from '../en';

export const onboarding: Messages['onboarding'] = {
  headline: 'Yolda ne var,',
  headlineEmphasis: 'yolculardan öğren.',
  openMap: 'Haritayı aç',
};
