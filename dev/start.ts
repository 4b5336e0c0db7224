import { concurrently } from 'concurrently';

const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const { result } = concurrently(
  [
    // `raw` gives this server the terminal, which its QR code and key commands need.
    { name: 'phone', command: 'expo start --dev-client --port 8081', env, raw: true },
    { name: 'preview', command: 'expo start dev --web --localhost --port 8082', env },
    { name: 'data', command: 'npm:dev:data' },
  ],
  { killOthersOn: ['success', 'failure'] },
);

result.catch(() => {
  process.exitCode = 1;
});
