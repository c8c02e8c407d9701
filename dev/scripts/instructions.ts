import { renderUnicodeCompact } from 'uqr';

import { TEST_LOGINS } from '../seed/testLogins';

export interface DevServers {
  phoneUrl: string;
  previewUrl: string;
  isLan: boolean;
}

function formatPhoneSteps({ phoneUrl, isLan }: DevServers): string {
  if (!isLan) {
    return '  This address serves simulators. For a phone, run: npm run dev -- --lan';
  }
  return [
    '  Scan this code with a phone on the same network that has the development build:',
    renderUnicodeCompact(`${phoneUrl}/_expo/loading`),
    '  Everyone on this network can read and change the emulators’ data.',
  ].join('\n');
}

export function formatInstructions(servers: DevServers): string {
  const { rider, moderator } = TEST_LOGINS;
  return `
Gleisfunk is running. Ctrl-C stops everything.

Browser preview   ${servers.previewUrl}
Two riders        ${servers.previewUrl}/riders.html
Phone app         ${servers.phoneUrl}
${formatPhoneSteps(servers)}
  docs/development.md explains how to install the development build.

Test logins (Settings > Account); the app also works without one:
  Rider           ${rider.email} / ${rider.password}
  Moderator       ${moderator.email} / ${moderator.password}
`;
}
