import { listNetworkAddresses, LOOPBACK_HOST } from './addresses';
import { buildCounterSignInPath } from './devApp';

interface StartupSummary {
  apiPort: number;
  metroPort: number;
  servesNetwork: boolean;
  /** Undefined when the database was not seeded. */
  pharmacyKey?: string;
}

export function formatStartupSummary({
  apiPort,
  metroPort,
  servesNetwork,
  pharmacyKey,
}: StartupSummary): string {
  const serverUrl = `http://${LOOPBACK_HOST}:${apiPort}`;
  const phoneLines = servesNetwork
    ? listNetworkAddresses().map((address) => `Expo Go       exp://${address}:${metroPort}`)
    : ['On a phone    npm run dev -- --phone'];
  const counterLines = pharmacyKey
    ? [
        `Counter       ${serverUrl}${buildCounterSignInPath(pharmacyKey)}`,
        `Pharmacy key  ${pharmacyKey}`,
      ]
    : [
        `Counter       ${serverUrl}/counter`,
        'Pharmacy key  npm run admin -- issue-key ID',
        'Seed          skipped, because the database holds other data',
      ];
  const lines = [
    `App           http://${LOOPBACK_HOST}:${metroPort}`,
    ...phoneLines,
    `Server        ${serverUrl} (routes: /openapi.json)`,
    ...counterLines,
  ];
  return [
    '\nMedunitsa is ready. Each SMS appears here and over the app. Ctrl+C stops everything.\n',
    ...lines.map((line) => `  ${line}`),
    '',
  ].join('\n');
}
